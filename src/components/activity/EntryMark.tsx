import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ActivityEntry } from '../../../domain/wire/activity';
import { makeStyles, radius, TOUCH, useColors } from '../../utils/theme';
import { Avatar } from '../ui/Avatar';
import { CrinkleCoin } from '../ui/CrinkleCoin';
import { Icon } from '../ui/Icon';

const ICONS: Record<ActivityEntry['type'], LucideIcon> = {
  friendPost: MessageCircle,
  result: Crown,
  nudge: AlarmClock,
  request: UserPlus,
  friendAdded: Users,
  decision: Check,
  moderation: Shield,
};

/** The person who acted, wearing what they did, or else a slice with the news on it. It only decorates. */
export function EntryMark({ entry: { type, notice, poll, user } }: { entry: ActivityEntry }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const person = type === 'friendPost' || type === 'decision' ? poll?.author : user;
  if (person) {
    return (
      <View aria-hidden>
        <Avatar name={person.displayName} photoPath={person.photoPath} size={TOUCH} />
        <View style={styles.deed}>
          <Icon icon={ICONS[type]} color="onAccent" size={12} />
        </View>
      </View>
    );
  }
  const isBadNews = notice === 'hidden' || notice === 'removed';
  const tone = isBadNews ? 'danger' : 'accent';
  return (
    <CrinkleCoin size={TOUCH} fill={colors[`${tone}Soft`]} edge={colors[tone]}>
      <Icon icon={ICONS[type]} color={tone} size={20} />
    </CrinkleCoin>
  );
}

const useStyles = makeStyles(colors => ({
  deed: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 3,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
