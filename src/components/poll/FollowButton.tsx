import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import type { Poll } from '../../../domain/wire/polls';
import { polls } from '../../utils/stores/polls';
import { Button } from '../ui/Button';

export function FollowButton({ poll, small }: { poll: Poll; small?: boolean }): ReactElement {
  return (
    <Button
      label={poll.isFollowing ? 'Following' : 'Follow result'}
      icon={poll.isFollowing ? BellRing : BellPlus}
      variant="secondary"
      small={small}
      disabled={poll.isFollowing}
      onPress={() => void polls.follow(poll.id)}
    />
  );
}
