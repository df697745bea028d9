import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Poll } from '../../../domain/wire/polls';
import { space } from '../../utils/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { nameOf } from './optionView';

/** "Ada went with Tacos". A public poll's names nobody. */
function sentenceOf(poll: Poll): string | null {
  if (!poll.decision) return null;
  const who = poll.isMine ? 'You' : (poll.author?.displayName ?? 'The asker');
  return `${who} went with ${poll.decision === 'neither' ? 'neither' : nameOf(poll, poll.decision)}`;
}

/** What the author went with, on a card. */
export function DecisionLine({ poll }: { poll: Poll }): ReactElement | null {
  const sentence = sentenceOf(poll);
  if (!sentence) return null;
  return (
    <View style={styles.line}>
      <Icon icon={BadgeCheck} color="accent" size={18} />
      <Text variant="label" color="accent" numberOfLines={2} style={styles.words}>
        {sentence}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.xs },
  words: { flexShrink: 1 },
});
