import type { ReactElement } from 'react';
import type { Poll } from '../../../domain/wire/polls';
import { blockAuthor, reportPoll } from '../../utils/stores/safety';
import { blockingAnonymous, blockingNamed } from './measures';
import { SafetyMenu } from './SafetyMenu';

interface Props {
  poll: Poll;
  visible: boolean;
  onClose: () => void;
  /** The poll was reported, or its author blocked. */
  onDone?: () => void;
}

export function PollSafetyMenu({ poll, ...menu }: Props): ReactElement {
  const block = (): Promise<void> => blockAuthor(poll);
  const blocking = poll.author ? blockingNamed(poll.author.handle, block) : blockingAnonymous(block);
  return (
    <SafetyMenu
      {...menu}
      title="Something wrong?"
      reportLabel="Report poll"
      report={reason => reportPoll(poll, reason)}
      measures={poll.isDaily ? [] : [blocking]}
    />
  );
}
