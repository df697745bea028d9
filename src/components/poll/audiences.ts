import Globe from 'lucide-react-native/icons/globe';
import Users from 'lucide-react-native/icons/users';
import type { Audience } from '../../../domain/poll';
import type { Segment } from '../ui/Segmented';

export const AUDIENCE_SEGMENTS: Segment<Audience>[] = [
  { value: 'friends', label: 'Friends', icon: Users },
  { value: 'public', label: 'Public', icon: Globe },
];
