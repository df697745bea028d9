import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { EDGE, LIP, radius, useColors } from '../../utils/theme';
import { Photo } from '../ui/Photo';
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
  const { soft, edge } = useColors()[choice];
  const text = option.kind === 'text' ? option.text : undefined;
  const isTile = isHalf || option.kind === 'photo';
  return (
    <View style={isHalf && styles.half}>
      <Pressable
        role="button"
        aria-label={speakOption(view, canVote)}
        disabled={!onPress}
        onPress={onPress}
        style={({ pressed }) => [
          styles.key,
          { backgroundColor: soft, borderColor: edge },
          canVote ? styles.raised : styles.flat,
          pressed && styles.sunk,
        ]}
      >
        {isTile && (
          <View style={[styles.face, detailed && styles.tallFace]}>
            {option.kind === 'photo' ? (
              <Photo photoPath={option.photoPath} />
            ) : (
              <Text variant={option.text.length > 24 ? 'chip' : 'heading'} center>
                {text}
              </Text>
            )}
          </View>
        )}
        <OptionStrip view={view} text={isTile ? undefined : text} canVote={canVote} showVotes={detailed} />
      </Pressable>
      {option.kind === 'photo' && <EnlargePhotoButton choice={choice} photoPath={option.photoPath} />}
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  key: { flexGrow: 1, overflow: 'hidden', borderWidth: EDGE, borderRadius: radius.md },
  raised: { borderBottomWidth: LIP },
  flat: { marginTop: LIP - EDGE },
  sunk: { transform: [{ translateY: 2 }] },
  face: { flexGrow: 1, minHeight: 184, justifyContent: 'center', padding: 14 },
  tallFace: { minHeight: 232 },
});
