import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, PICKLE, radius } from '../../utils/theme';
import { ChoiceMark } from '../ui/ChoiceMark';
import { Icon } from '../ui/Icon';
import type { OptionView } from './optionView';

const CROWN = 'M3.5 14.5 2 4l5.5 4L11 1.5 14.5 8 20 4l-1.5 10.5z';

type MarkProps = Pick<OptionView, 'choice' | 'isMyPick' | 'isUnconfirmed' | 'isWinner'> & { size?: number };

/** The option's letter. It wears a crown if it won and a tick if it is the viewer's pick, and neither moves the text. */
export const OptionMark = memo(function OptionMark({ choice, isMyPick, isUnconfirmed, isWinner, size }: MarkProps) {
  const styles = useStyles();
  return (
    <ChoiceMark choice={choice} size={size}>
      {isWinner && (
        <Svg
          width={22}
          height={16}
          viewBox="0 0 22 16"
          style={[styles.crown, size !== undefined && styles.lowCrown]}
          aria-hidden
        >
          <Path d={CROWN} fill={PICKLE.gold} stroke={PICKLE.ink} strokeWidth={1.5} strokeLinejoin="round" />
        </Svg>
      )}
      {isMyPick && (
        <View style={[styles.tick, isUnconfirmed && styles.waiting]}>
          <Icon icon={isUnconfirmed ? Ellipsis : Check} color="onAccent" size={12} />
        </View>
      )}
    </ChoiceMark>
  );
});

const useStyles = makeStyles(colors => ({
  crown: { position: 'absolute', top: -11, left: -3, transform: [{ rotate: '-18deg' }] },
  lowCrown: { top: -9, left: -5 },
  tick: {
    position: 'absolute',
    right: -7,
    bottom: -7,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  waiting: { backgroundColor: colors.muted },
}));
