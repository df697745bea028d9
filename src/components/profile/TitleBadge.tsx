import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { Title } from '../../../domain/titles';
import { PICKLE } from '../../utils/theme';
import { CrinkleCoin } from '../ui/CrinkleCoin';

const { skin, shade, shine, flesh, ink, white, gold } = PICKLE;
const SEEDS = [0, 60, 120, 180, 240, 300];

/** A fresh slice, a jar, a lightning bolt and a crown. */
const BADGES: Record<Title, { fill: string; edge: string; picture: ReactElement }> = {
  Cucumber: {
    fill: '#F1F9DF',
    edge: shine,
    picture: (
      <>
        <Circle cx={30} cy={30} r={25} fill={skin} />
        <Circle cx={30} cy={30} r={19} fill={flesh} stroke="none" />
        {SEEDS.map(angle => (
          <Ellipse
            key={angle}
            cx={30}
            cy={20}
            rx={2.6}
            ry={4.6}
            fill={shade}
            stroke="none"
            transform={`rotate(${angle} 30 30)`}
          />
        ))}
      </>
    ),
  },
  Pickle: {
    fill: skin,
    edge: shade,
    picture: (
      <>
        <Path d="M18 13c0 4-6 4-6 11v25q0 8 8 8h20q8 0 8-8V24c0-7-6-7-6-11z" fill={flesh} />
        <Path d="M16 4h28v9H16z" fill={gold} />
        <Path d="M33 20c9 0 7 10 6 17s-3 14-11 14-8-8-6-15 2-16 11-16z" fill={shade} strokeWidth={2.5} />
        <Path d="M32 28v.1M28 37v.1M33 42v.1" stroke={shine} />
      </>
    ),
  },
  SourPower: {
    fill: '#8E2F7E',
    edge: '#C467B4',
    picture: (
      <>
        <Path d="M36 3 12 34h15l-4 23 25-33H32z" fill="#E4F24B" />
        <Path d="M10 14l4 4M50 46l-4-4M48 10l-3 4M12 50l3-4" stroke={white} />
      </>
    ),
  },
  TheDecider: {
    fill: gold,
    edge: '#C98C06',
    picture: (
      <>
        <Path d="M11 43 6 17l14 10L30 9l10 18 14-10-5 26z" fill={white} />
        <Path d="M11 43h38v8H11z" fill={skin} />
        <Circle cx={30} cy={32} r={4} fill={skin} strokeWidth={2.5} />
      </>
    ),
  },
};

/** It only decorates, so name the title beside it. */
export function TitleBadge({ title, size }: { title: Title; size: number }): ReactElement {
  const { fill, edge, picture } = BADGES[title];
  return (
    <CrinkleCoin size={size} fill={fill} edge={edge}>
      <Svg width={size * 0.58} height={size * 0.58} viewBox="0 0 60 60" aria-hidden>
        <G stroke={ink} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          {picture}
        </G>
      </Svg>
    </CrinkleCoin>
  );
}
