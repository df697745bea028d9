import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import Crown from 'lucide-react-native/icons/crown';
import Sun from 'lucide-react-native/icons/sun';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react';
import { useEffect } from 'react';
import type { NotifPrefs } from '../../../domain/pushes';
import { pushes } from '../../utils/stores/pushes';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { OfflineBanner } from '../ui/OfflineBanner';
import { ScrollScreen } from '../ui/Screen';
import { SettingsLink } from '../ui/SettingsLink';
import { SwitchRow } from '../ui/SwitchRow';

const SETTINGS: { name: keyof NotifPrefs; icon: LucideIcon; title: string; subtitle: string }[] = [
  { name: 'friendPosts', icon: Users, title: 'Friend posts', subtitle: 'A friend posts a friends-only poll' },
  { name: 'results', icon: Crown, title: 'Results', subtitle: 'Your poll, or one you follow, closes' },
  { name: 'nudges', icon: AlarmClock, title: 'Nudges', subtitle: 'Your poll is short of votes and time' },
  { name: 'requests', icon: UserPlus, title: 'Friend requests', subtitle: 'Someone asks to be your friend' },
  { name: 'daily', icon: Sun, title: 'Daily poll', subtitle: "The day's dilemma, at 9 in the morning" },
];

export const NotificationSettingsScreen = observer(function NotificationSettingsScreen() {
  useEffect(() => void pushes.checkPermission(), []);
  const { permission } = pushes;
  if (!pushes.areSent) {
    return (
      <ScrollScreen title="Notifications" back>
        <Notice
          icon={BellOff}
          message="Quick Poll doesn't send notifications yet. Your news is in Activity, on Home."
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title="Notifications" back banner={<OfflineBanner />}>
      {permission === 'denied' && (
        <Notice icon={BellOff} message="Notifications are off for Quick Poll in your phone's settings.">
          <SettingsLink />
        </Notice>
      )}
      {permission === 'undecided' && (
        <Notice icon={BellOff} message="Notifications aren't on for this phone yet.">
          <Button label="Turn on notifications" small onPress={pushes.offer} />
        </Notice>
      )}
      {permission === 'unsupported' && (
        <Notice
          icon={BellOff}
          message="Notifications don't arrive here. These settings apply to the app on your phone, and your news is always in Activity."
        />
      )}
      <Card flush>
        {SETTINGS.map(({ name, subtitle, ...row }) => (
          <SwitchRow
            key={name}
            {...row}
            subtitle={pushes.isUnconfirmed(name) ? 'Not saved yet. Still trying…' : subtitle}
            value={pushes.isOn(name)}
            onChange={isOn => void pushes.turn(name, isOn)}
          />
        ))}
      </Card>
    </ScrollScreen>
  );
});
