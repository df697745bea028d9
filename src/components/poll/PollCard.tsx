import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react';
import { polls } from '../../utils/stores/polls';
import { makeStyles } from '../../utils/theme';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { PollByline } from './PollByline';
import { PollCardFooter } from './PollCardFooter';
import { PollOptions } from './PollOptions';
import { PollSkeleton } from './PollSkeleton';
import { UnderReviewNotice } from './UnderReviewNotice';

/** Reads its own poll from the store, so that a live count renders this card and no other. */
export const PollCard = observer(function PollCard({ pollId }: { pollId: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('PollDetail', { id: pollId });
  const poll = polls.get(pollId);
  if (!poll) return <PollSkeleton />;
  if (poll.status === 'deleted') return <Notice icon={Trash} message="Removed" />;
  return (
    // Screen readers and keyboards open the poll from the footer, and so can reach the controls inside.
    <Tappable accessible={false} tabIndex={-1} onPress={open} testID={`poll-${pollId}`}>
      <Card style={[styles.card, poll.isDaily && styles.daily]}>
        <PollByline poll={poll} onBrine={poll.isDaily} />
        {poll.underReview && <UnderReviewNotice />}
        {!!poll.question && (
          <Text variant={poll.isDaily ? 'heading' : 'strong'} color={poll.isDaily ? 'onBrine' : 'ink'}>
            {poll.question}
          </Text>
        )}
        <PollOptions poll={poll} onOpen={open} />
        <PollCardFooter poll={poll} offersFollow={polls.justVoted(pollId)} onOpen={open} />
      </Card>
    </Tappable>
  );
});

const useStyles = makeStyles(colors => ({
  card: { gap: 10, padding: 14, paddingBottom: 10 },
  daily: { backgroundColor: colors.brine, borderColor: colors.brineLip },
}));
