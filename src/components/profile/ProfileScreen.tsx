import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { myPolls } from '../../utils/stores/myPolls';
import { space } from '../../utils/theme';
import { FriendsButton } from '../friends/FriendsButton';
import { PollList } from '../home/PollList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Segmented } from '../ui/Segmented';
import { ProfileSummary } from './ProfileSummary';
import { SettingsMenu } from './SettingsMenu';

const SEGMENTS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const [status, setStatus] = useState<'open' | 'closed'>('open');

  const actions = (
    <>
      <FriendsButton />
      <SettingsMenu />
    </>
  );
  const header = (
    <View style={styles.header}>
      <ProfileSummary />
      <Section title="Your polls">
        <Segmented label="Your polls" segments={SEGMENTS} value={status} onChange={setStatus} />
      </Section>
    </View>
  );
  const empty =
    status === 'open' ? (
      <EmptyState title="No open polls" message="Stuck between two things? Ask.">
        <Button label="Post a poll" onPress={() => navigation.navigate('Tabs', { screen: 'Create' })} />
      </EmptyState>
    ) : (
      <EmptyState mood="sleepy" title="No closed polls" message="Your polls land here when their time runs out." />
    );

  return (
    <Screen title="Profile" actions={actions} banner={<OfflineBanner />}>
      <PollList list={myPolls[status]} header={header} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.md } });
