import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { myPolls } from '../../utils/stores/myPolls';
import { polls } from '../../utils/stores/polls';
import { useCurrent } from '../../utils/stores/useCurrent';
import { space } from '../../utils/theme';
import { FriendsButton } from '../friends/FriendsButton';
import { PollList } from '../home/PollList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { ProfileSummary } from './ProfileSummary';
import { SettingsMenu } from './SettingsMenu';

const SEGMENTS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
  { value: 'voted', label: 'Voted' },
] as const;

/** The list is in the order of posting, and a long poll can end after a later short one. */
function lastToClose(): string | undefined {
  const closed = myPolls.closed.top.flatMap(id => polls.confirmed(id) ?? []).filter(poll => poll.status === 'closed');
  return closed.sort((one, other) => other.closesAt.localeCompare(one.closesAt))[0]?.id;
}

export const ProfileScreen = observer(function ProfileScreen() {
  const { navigate } = useNavigation();
  const [segment, setSegment] = useState<keyof typeof myPolls>('open');
  const hasNoneOpen = segment === 'open' && myPolls.open.isKnown && myPolls.open.ids.length === 0;
  useCurrent(hasNoneOpen ? myPolls.closed : null);
  const latestResult = hasNoneOpen ? lastToClose() : undefined;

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
        <Segmented label="Your polls" segments={SEGMENTS} value={segment} onChange={setSegment} />
        {!!latestResult && (
          <Text variant="label" color="muted" style={styles.note}>
            Your latest result
          </Text>
        )}
      </Section>
    </View>
  );
  const empty = {
    open: (
      <EmptyState title="No open polls" message="Stuck between two things? Ask.">
        <Button label="Post a poll" onPress={() => navigate('Tabs', { screen: 'Create' })} />
      </EmptyState>
    ),
    closed: (
      <EmptyState mood="sleepy" title="No closed polls" message="Your polls land here when their time runs out." />
    ),
    voted: (
      <EmptyState title="No votes yet" message="The polls that you vote on land here, with how they ended.">
        <Button label="Try Quick Pick" onPress={() => navigate('Tabs', { screen: 'QuickPick' })} />
      </EmptyState>
    ),
  };

  return (
    <Screen title="Profile" actions={actions} banner={<OfflineBanner />}>
      <PollList list={myPolls[segment]} pinnedId={latestResult} header={header} empty={empty[segment]} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.md },
  note: { paddingTop: space.xs, paddingHorizontal: space.xs },
});
