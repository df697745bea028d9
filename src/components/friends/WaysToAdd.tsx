import BookUser from 'lucide-react-native/icons/book-user';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { shareInvite } from '../../utils/stores/shareLinks';
import { matchContacts, type ContactMatches } from '../../utils/stores/findPeople';
import { useAction } from '../../utils/stores/useAction';
import { space, useColors } from '../../utils/theme';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SettingsLink } from '../ui/SettingsLink';

interface Props {
  matches: ContactMatches | null;
  onMatches: (matches: ContactMatches | null) => void;
}

/** Contacts and the invite link, and what came of looking in contacts. */
export function WaysToAdd({ matches, onMatches }: Props): ReactElement {
  const { accent } = useColors();
  const [isAsking, setIsAsking] = useState(false);
  const { busy, error, run } = useAction();

  function look(): void {
    setIsAsking(false);
    onMatches(null);
    void run(() => matchContacts().then(onMatches));
  }

  return (
    <View style={styles.ways}>
      <Card flush>
        <ListRow
          title="Find from contacts"
          icon={BookUser}
          trailing={busy ? <ActivityIndicator color={accent} aria-label="Looking" /> : undefined}
          onPress={() => setIsAsking(!busy)}
        />
        <ListRow title="Share your invite link" icon={Link} onPress={shareInvite} />
      </Card>
      {!!error && <Notice tone="error" message={error} />}
      {matches?.kind === 'failed' && <Notice tone="error" message="Your contacts couldn't be read. Try again." />}
      {matches?.kind === 'denied' && (
        <Notice tone="error" message="Contacts off — search by handle instead">
          <SettingsLink />
        </Notice>
      )}
      {matches?.kind === 'matched' && matches.people.length === 0 && (
        <Notice message="None of your contacts can be found here yet. Send them your invite link." />
      )}
      <ConfirmDialog
        visible={isAsking}
        title="Find friends in your contacts"
        message="Quick Poll sends your contacts' e-mail addresses to its server, to match people who chose to be found. It keeps none of them, and never sends names or phone numbers."
        confirmLabel="Continue"
        cancelLabel="Not now"
        onConfirm={look}
        onClose={() => setIsAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ ways: { gap: space.md } });
