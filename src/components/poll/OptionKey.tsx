import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from '../../../domain/wire/polls';
import { EDGE, LIP, makeStyles, radius } from '../../utils/theme';
import { Photo } from '../ui/Photo';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { EnlargePhotoButton } from './EnlargePhotoButton';
import { OptionStrip } from './OptionStrip';
import { speakOption, type OptionView } from './optionView';

interface Props {
  view: OptionView;
  /** It stands beside the other option. */
  isHalf: boolean;
  canVote: boolean;
  detailed?: boolean;
  onPress?: () => void;
}

/** One option. It stands on its lip while it can be voted for, and lies flat afterwards. */
export function OptionKey({ view, isHalf, canVote, detailed, onPress }: Props): ReactElement {
  const { choice, option } = view;
  const styles = useStyles();
  const isTile = isHalf || option.kind === 'photo';
  const strip = { view, canVote, showVotes: detailed };
  const key = (
    <Tappable
      role="button"
      aria-label={speakOption(view, canVote)}
      // `disabled` would drop the focus of a keyboard that has just voted.
      aria-disabled={!onPress}
      onPress={onPress}
      style={({ pressed }) => [
        styles.key,
        styles[choice],
        canVote ? styles.raised : styles.flat,
        pressed && onPress && styles.sunk,
      ]}
    >
      {isTile ? (
        <>
          <TileFace option={option} isTall={detailed} />
          <View>
            <OptionStrip {...strip} />
          </View>
        </>
      ) : (
        <OptionStrip {...strip} text={option.text} />
      )}
    </Tappable>
  );
  if (!isTile) return key;
  return (
    <View style={isHalf && styles.half}>
      {key}
      {option.kind === 'photo' && <EnlargePhotoButton choice={choice} photoPath={option.photoPath} />}
    </View>
  );
}

const TileFace = memo(function TileFace({ option, isTall }: { option: Option; isTall?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.face, isTall && styles.tallFace]}>
      {option.kind === 'photo' ? (
        <Photo photoPath={option.photoPath} />
      ) : (
        <Text variant={option.text.length > 24 ? 'chip' : 'heading'} center>
          {option.text}
        </Text>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ A, B }) => ({
  A: { backgroundColor: A.soft, borderColor: A.edge },
  B: { backgroundColor: B.soft, borderColor: B.edge },
  half: { flex: 1 },
  key: { flexGrow: 1, overflow: 'hidden', borderWidth: EDGE, borderRadius: radius.md },
  raised: { borderBottomWidth: LIP },
  flat: { marginTop: LIP - EDGE },
  sunk: { transform: [{ translateY: 2 }] },
  face: { flexGrow: 1, minHeight: 184, justifyContent: 'center', padding: 14 },
  tallFace: { minHeight: 232 },
}));
