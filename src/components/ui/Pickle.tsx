import { memo, type ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { PICKLE } from '../../utils/theme';

const { skin, shade, shine, ink, cheek, white, gold, tear } = PICKLE;

const BODY =
  'M62 12c15 0 25 10 25 25 0 9-2 14-2 23s3 13 3 22c0 16-12 27-27 27-17 0-27-12-29-29-1-9-1-20 1-34 2-20 12-34 29-34z';

function eyes(lookX: number, lookY: number): ReactElement[] {
  return [50, 71].map(x => (
    <G key={x}>
      <Circle cx={x} cy={46} r={8} fill={white} strokeWidth={2.5} />
      <Circle cx={x + lookX} cy={46 + lookY} r={3.8} fill={ink} stroke="none" />
    </G>
  ));
}

const FACES = {
  happy: (
    <>
      {eyes(1, 0.5)}
      <Path d="M52 61q8.5 9 17 0" />
    </>
  ),
  curious: (
    <>
      {eyes(2.5, -2.5)}
      <Path d="M65 32q6-4 12 0M55 64q6 2 12-2" />
      <Path d="M96 20c0-9 14-9 14 0 0 5-7 5-7 11M103 39v.5" stroke={gold} strokeWidth={4.5} />
    </>
  ),
  worried: (
    <>
      {eyes(0, 2)}
      <Path d="M43 35l10-4M78 35l-10-4M53 67q7.5-7 15 0" />
      <Path d="M96 24c4 6 6 9 6 12a6 6 0 0 1-12 0c0-3 2-6 6-12z" fill={tear} stroke="none" />
    </>
  ),
  sleepy: (
    <>
      <Path d="M44 47q6 5 12 0M65 47q6 5 12 0" />
      <Ellipse cx={60.5} cy={63} rx={3.5} ry={4} fill={ink} stroke="none" />
      <Path d="M93 30h8l-8 9h8M103 12h11l-11 12h11" stroke={gold} />
    </>
  ),
  cheering: (
    <>
      <Path d="M44 48q6-8 12 0M65 48q6-8 12 0" />
      <Path d="M51 57h19c0 15-19 15-19 0z" fill={ink} />
      <Path d="M56 66q4.5-4 9 0-4.5 3-9 0z" fill={cheek} stroke="none" />
      <Path d="M18 22v12M12 28h12M103 26v12M97 32h12M104 76v8M100 80h8M17 70v6M14 73h6" stroke={gold} />
    </>
  ),
};

export type Mood = keyof typeof FACES;

export const Pickle = memo(function Pickle({ mood = 'happy', size }: { mood?: Mood; size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <G
        transform="rotate(7 60 60)"
        fill="none"
        stroke={ink}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M62 12q0-6 6-8" stroke={shade} strokeWidth={5} />
        <Path d={BODY} fill={skin} />
        <G stroke="none">
          <Path d="M86 80c1 16-10 27.5-25 27.5-9 0-16-3-20-9 20 7 41 0 45-18.5z" fill={shade} />
          <Circle cx={46} cy={82} r={2.6} fill={shade} />
          <Circle cx={60} cy={89} r={2.6} fill={shade} />
          <Circle cx={72} cy={79} r={2.6} fill={shade} />
          <Circle cx={72} cy={23} r={2.2} fill={shade} />
          <Ellipse cx={42} cy={59} rx={4.5} ry={3} fill={cheek} />
          <Ellipse cx={78} cy={59} rx={4.5} ry={3} fill={cheek} />
        </G>
        <Path d="M44 28q4-8 12-9.5" stroke={shine} strokeWidth={3.5} />
        {FACES[mood]}
      </G>
    </Svg>
  );
});
