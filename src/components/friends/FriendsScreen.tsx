import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { HANDLE_MAX } from '../../../domain/handle';
import type { Person } from '../../../domain/wire/friends';
import { formatCount } from '../../utils/format/count';
import { useHandleSearch, type ContactMatches } from '../../utils/stores/findPeople';
import { friends } from '../../utils/stores/friends';
import type { Remote } from '../../utils/stores/Remote';
import { shareInvite } from '../../utils/stores/shareLinks';
import { space, useLargeText } from '../../utils/theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Screen } from '../ui/Screen';
import { RowsSkeleton } from '../ui/Skeleton';
import { PeopleList, type PeopleGroup } from './PeopleList';
import { WaysToAdd } from './WaysToAdd';

function circleGroups(matches: ContactMatches | null): PeopleGroup[] {
  const { incoming = [], outgoing = [], friends: accepted = [] } = friends.circle.value ?? {};
  return [
    { title: 'From your contacts', people: matches?.kind === 'matched' ? matches.people : [], showStanding: true },
    { title: 'Requests', people: incoming.map(request => request.user) },
    { title: 'Sent', people: outgoing.map(request => request.user) },
    { title: formatCount(accepted.length, 'friend'), people: accepted },
  ];
}

export const FriendsScreen = observer(function FriendsScreen() {
  const isLargeText = useLargeText();
  const [typed, setTyped] = useState('');
  const [matches, setMatches] = useState<ContactMatches | null>(null);
  const search = useHandleSearch(typed.slice(0, HANDLE_MAX * 2));
  useFocusEffect(useCallback(() => void friends.reload(), []));

  const groups = search ? [{ title: 'People', people: search.value ?? [], showStanding: true }] : circleGroups(matches);
  const isEmpty = groups.every(group => group.people.length === 0);
  return (
    <Screen title="Friends" back banner={<OfflineBanner />}>
      <View style={styles.search}>
        <Field
          label="Search by handle"
          hideLabel
          placeholder={isLargeText ? '@handle' : 'Search by handle'}
          leading={<Icon icon={Search} color="muted" />}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.list}>
        <PeopleList
          groups={groups}
          header={search ? null : <WaysToAdd matches={matches} onMatches={setMatches} />}
          footer={isEmpty ? <Nobody search={search} /> : null}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
});

const Nobody = observer(function Nobody({ search }: { search: Remote<Person[]> | null }) {
  const { value, error, load } = search ?? friends.circle;
  if (error) return <ErrorState message={error} onRetry={load} />;
  if (!value) return <RowsSkeleton />;
  if (!search) {
    return <EmptyState title="No friends yet" message="Friends see your friends-only polls, and you see theirs." />;
  }
  return (
    <EmptyState title="Nobody has that handle" message="Check the spelling, or send them your link.">
      <Button label="Share your invite link" variant="secondary" onPress={shareInvite} />
    </EmptyState>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  list: { flex: 1 },
});
