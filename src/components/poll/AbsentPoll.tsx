import { useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { polls } from '../../utils/stores/polls';
import { InviteCard } from '../friends/InviteCard';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { PollSkeleton } from './PollSkeleton';

const RETRY_EVERY_MS = 4000;

interface Props {
  pollId: string;
  /** The handle that the link carried. */
  from?: string;
}

/** Poll Detail when there is no poll to draw. */
export const AbsentPoll = observer(function AbsentPoll({ pollId, from }: Props) {
  if (polls.get(pollId)?.status === 'deleted')
    return <DeadEnd title="Removed" message="This pickle is gone for good." />;
  if (polls.isMissing(pollId)) {
    if (from) return <FriendsOnly pollId={pollId} from={from} />;
    return <DeadEnd title="Can't find this pickle" message="It may be for friends only, or the link may be wrong." />;
  }
  const error = polls.loadError(pollId);
  return error ? <ErrorState message={error} onRetry={() => void polls.load(pollId)} /> : <PollSkeleton />;
});

function DeadEnd(words: { title: string; message: string }): ReactElement {
  const navigation = useNavigation();
  const goHome = (): void => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  return (
    <EmptyState {...words} mood="worried">
      <Button label="See other polls" variant="secondary" onPress={goHome} />
    </EmptyState>
  );
}

function FriendsOnly({ pollId, from }: Required<Props>): ReactElement {
  const isFocused = useIsFocused();
  // The server sends no event about a poll that the user may not see yet, so ask again until they may.
  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(() => void polls.load(pollId), RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [pollId, isFocused]);
  return (
    <View>
      <EmptyState
        title="This pickle is for friends only"
        message={`It opens here once you and @${from} are friends.`}
      />
      <InviteCard handle={from} />
    </View>
  );
}
