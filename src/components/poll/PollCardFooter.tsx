import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Poll } from '../../../domain/wire/polls';
import { formatCount } from '../../utils/format/count';
import { space, TOUCH } from '../../utils/theme';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { FollowButton } from './FollowButton';
import { optionName, verdictOf } from './optionView';

interface Props {
  poll: Poll;
  offersFollow: boolean;
  onOpen: () => void;
}

export function PollCardFooter({ poll, offersFollow, onOpen }: Props): ReactElement {
  const color = poll.isDaily ? 'onBrineMuted' : 'muted';
  const total = poll.votesA + poll.votesB;
  const votes = total === 0 && poll.status === 'open' ? 'No votes yet' : formatCount(total, 'vote');
  const summary = [verdictOf(poll), votes].filter(Boolean).join(' · ');
  const name = poll.question ?? `${optionName(poll.optionA)} or ${optionName(poll.optionB)}`;
  return (
    <View style={styles.footer}>
      <Tappable
        role="button"
        aria-label={`Open poll: ${name}, ${summary}`}
        onPress={onOpen}
        style={({ pressed }) => [styles.open, pressed && styles.pressed]}
      >
        <Text variant="label" color={color} style={styles.summary}>
          {summary}
        </Text>
        <Icon icon={ChevronRight} color={color} size={16} />
      </Tappable>
      {offersFollow && poll.status === 'open' && <FollowButton poll={poll} small />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  open: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  summary: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
