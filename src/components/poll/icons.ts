import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pizza from 'lucide-react-native/icons/pizza';
import Plane from 'lucide-react-native/icons/plane';
import Shapes from 'lucide-react-native/icons/shapes';
import Shirt from 'lucide-react-native/icons/shirt';
import Users from 'lucide-react-native/icons/users';
import type { Audience, Category } from '../../../domain/poll';
import type { Segment } from '../ui/Segmented';

export const AUDIENCE_SEGMENTS: Segment<Audience>[] = [
  { value: 'friends', label: 'Friends', icon: Users },
  { value: 'public', label: 'Public', icon: Globe },
];

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  Fashion: Shirt,
  Food: Pizza,
  Travel: Plane,
  Money: PiggyBank,
  Relationships: Heart,
  Work: Briefcase,
  Fun: PartyPopper,
  Other: Shapes,
};
