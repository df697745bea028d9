import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { POLL_CLOSED_MESSAGE } from '../../../domain/errors';
import { REMOVAL_REASONS } from '../../../domain/poll';
import type { Poll } from '../../../domain/wire/polls';
import { notices } from '../../utils/stores/notices';
import { polls } from '../../utils/stores/polls';
import { makeStyles, radius, space } from '../../utils/theme';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { DecisionLine } from './Decision';
import { PollByline } from './PollByline';
import { PollCardFooter } from './PollCardFooter';
import { PollOptions } from './PollOptions';
import { PollSkeleton } from './PollSkeleton';
import { UnderReviewNotice } from './UnderReviewNotice';
import { useEndingInView } from './useEndingInView';

/** A tap on an option this soon after its poll ended was meant as a vote. */
const LATE_TAP_MS = 5000;

/** Reads its own poll from the store, so that a live count renders this card and no other. */
export const PollCard = observer(function PollCard({ pollId }: { pollId: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const poll = polls.get(pollId);
  const endedAt = useEndingInView(pollId, poll);
  const lastHeight = useRef(0);
  if (!poll) return <PollSkeleton />;
  if (poll.status === 'deleted') return <RemovedCard poll={poll} height={endedAt === null ? 0 : lastHeight.current} />;

  const open = (): void => navigation.navigate('PollDetail', { id: pollId });
  const openUnlessLate = (): void => {
    const isLate = endedAt !== null && Date.now() - endedAt < LATE_TAP_MS && !poll.myVote && !poll.isMine;
    if (isLate) notices.show(POLL_CLOSED_MESSAGE, 'error');
    else open();
  };
  const { isDaily } = poll;
  const isCompact = (poll.status === 'closed' && endedAt === null) || (isDaily && poll.myVote !== null);

  return (
    // Screen readers and keyboards open the poll from the footer, and so can reach the controls inside.
    <Tappable
      accessible={false}
      tabIndex={-1}
      onPress={open}
      onLayout={event => (lastHeight.current = event.nativeEvent.layout.height)}
      testID={`poll-${pollId}`}
    >
      <Card style={[styles.card, isCompact && styles.compact, isDaily && styles.daily]}>
        <PollByline poll={poll} onBrine={isDaily} compact={isCompact} />
        {poll.underReview && <UnderReviewNotice />}
        {!!poll.question && (
          <Text variant={isDaily && !isCompact ? 'heading' : 'strong'} color={isDaily ? 'onBrine' : 'ink'}>
            {poll.question}
          </Text>
        )}
        <PollOptions poll={poll} look={isCompact ? 'compact' : 'card'} onOtherTap={openUnlessLate} />
        <DecisionLine poll={poll} />
        <PollCardFooter poll={poll} isCompact={isCompact} onOpen={open} />
      </Card>
    </Tappable>
  );
});

function RemovedCard({ poll: { removal }, height }: { poll: Poll; height: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.removed, height > 0 && styles.inPlace, { minHeight: height }]}>
      <Notice icon={Trash} message={removal ? 'Removed by a moderator' : 'Removed'}>
        {removal && (
          <Text variant="caption" color="muted">
            {REMOVAL_REASONS[removal]}
          </Text>
        )}
      </Notice>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  card: { gap: 10, padding: 14, paddingBottom: 10 },
  compact: { gap: space.sm, paddingTop: space.md, paddingBottom: 0 },
  daily: { backgroundColor: colors.brine, borderColor: colors.brineLip },
  removed: { justifyContent: 'center' },
  inPlace: { borderRadius: radius.lg, backgroundColor: colors.sunken },
}));
