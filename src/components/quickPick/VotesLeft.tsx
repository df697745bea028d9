import Zap from 'lucide-react-native/icons/zap';
import { observer } from 'mobx-react';
import { memo } from 'react';
import { formatCount } from '../../utils/format/count';
import { destinations } from '../../utils/stores/destinations';
import { quickPick } from '../../utils/stores/quickPick';
import { useLargeText } from '../../utils/theme';
import { Chip } from '../ui/Chip';
import { useAfterFrame } from '../ui/afterFrame';

/** A free user's counter. */
export const VotesLeft = observer(function VotesLeft() {
  const votesLeft = useAfterFrame(quickPick.votesLeft);
  return votesLeft === null ? null : <Counter votesLeft={votesLeft} />;
});

const Counter = memo(function Counter({ votesLeft }: { votesLeft: number }) {
  const isLargeText = useLargeText();
  return (
    <Chip
      role="button"
      label={`${formatCount(votesLeft, 'vote')} left today`}
      title={isLargeText ? `${votesLeft} left` : `${votesLeft} left today`}
      icon={isLargeText ? undefined : Zap}
      selected={false}
      onPress={() => destinations.open({ screen: 'Paywall', reason: 'quickPickVotes' })}
    />
  );
});
