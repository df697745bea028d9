import Ban from 'lucide-react-native/icons/ban';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { Measure } from './SafetyMenu';

export function blockingNamed(handle: string, take: Measure['take']): Measure {
  return {
    label: 'Block user',
    icon: Ban,
    question: `Block @${handle}?`,
    consequences:
      "You won't be friends, and their requests won't reach you. They aren't told. Public polls are anonymous, so you may still see theirs.",
    confirmLabel: 'Block',
    done: `Blocked @${handle}`,
    take,
  };
}

export function blockingAnonymous(take: Measure['take']): Measure {
  return {
    label: 'Block author',
    icon: Ban,
    question: "Block this poll's author?",
    consequences:
      "You won't see this poll, or public polls that they post from now on. They stay anonymous, and aren't told.",
    confirmLabel: 'Block',
    done: 'Blocked the author',
    take,
  };
}

export function unfriending(handle: string, take: Measure['take']): Measure {
  return {
    label: 'Remove friend',
    icon: UserMinus,
    question: `Remove @${handle}?`,
    consequences: "You'll stop seeing each other's friends-only polls. They aren't told, and you can add them again.",
    confirmLabel: 'Remove',
    done: `Removed @${handle}`,
    take,
  };
}
