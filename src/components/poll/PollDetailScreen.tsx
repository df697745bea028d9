import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { polls } from '../../utils/stores/polls';
import { useWatchedPoll } from '../../utils/stores/useWatchedPoll';
import type { ScreenProps } from '../navigation/routes';
import { afterFrame } from '../ui/afterFrame';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Screen, ScrollScreen } from '../ui/Screen';
import { AbsentPoll } from './AbsentPoll';
import { PollActions } from './PollActions';
import { PollDetail } from './PollDetail';

export const PollDetailScreen = observer(function PollDetailScreen({ route }: ScreenProps<'PollDetail'>) {
  const { id, from, prompt } = route.params;
  const poll = useWatchedPoll(id, useIsFocused() && !polls.isMissing(id));
  useEffect(() => afterFrame(() => void polls.load(id)), [id]);

  const frame = { title: 'Poll', back: true, banner: <OfflineBanner /> };
  if (!poll || poll.status === 'deleted') {
    return (
      <ScrollScreen {...frame}>
        <AbsentPoll pollId={id} from={from} />
      </ScrollScreen>
    );
  }
  return (
    <Screen {...frame} actions={<PollActions poll={poll} />}>
      <PollDetail poll={poll} prompt={prompt} />
    </Screen>
  );
});
