import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cleanHandle } from '../../../domain/handle';
import { shareInvite } from '../../utils/stores/shareLinks';
import { useHandleSearch } from '../../utils/stores/findPeople';
import { friends } from '../../utils/stores/friends';
import { session } from '../../utils/stores/session';
import { space } from '../../utils/theme';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Bone, Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { RelationButtons } from './RelationButtons';

/** No push tells a sender that their request was accepted, so a waiting card asks. */
const CHECK_EVERY_MS = 5000;

const STANDING = {
  none: "Be friends to see each other's friends-only polls.",
  outgoing: "Request sent. You'll see their polls as soon as they accept.",
  incoming: 'They have already asked to be your friend.',
  friend: "You're friends.",
};

/** The person behind an invite, and the next step to being friends. */
export const InviteCard = observer(function InviteCard({ handle }: { handle: string }) {
  const search = useHandleSearch(handle, 0);
  const person = search?.value?.find(user => user.handle === cleanHandle(handle));
  const kind = person && friends.relationTo(person).kind;
  const isWaiting = kind === 'outgoing';
  useFocusEffect(
    useCallback(() => {
      void friends.reload();
      const timer = isWaiting ? setInterval(friends.reload, CHECK_EVERY_MS) : undefined;
      return () => clearInterval(timer);
    }, [isWaiting]),
  );

  const { me } = session;
  if (me?.handle === cleanHandle(handle)) {
    return (
      <Introduction {...me} words="This is your own invite link. Send it to a friend.">
        <Button label="Share your invite link" onPress={shareInvite} />
      </Introduction>
    );
  }
  const error = search?.error ?? (friends.circle.value ? null : friends.circle.error);
  if (error) return <ErrorState message={error} onRetry={() => void Promise.all([search?.load(), friends.reload()])} />;
  if (search?.value === null || !friends.circle.value) {
    return (
      <Skeleton>
        <Bone height={300} />
      </Skeleton>
    );
  }
  if (!person || !kind) {
    return <EmptyState title="Nobody has that handle" message="They may have changed it. Ask them for a new link." />;
  }
  return (
    <Introduction {...person} words={STANDING[kind]}>
      <RelationButtons person={person} />
    </Introduction>
  );
});

interface IntroductionProps {
  displayName: string | null;
  handle: string | null;
  photoPath: string | null;
  words: string;
  children: ReactNode;
}

function Introduction({ displayName, handle, photoPath, words, children }: IntroductionProps): ReactElement {
  useAnnouncement(words);
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <Avatar name={displayName ?? ''} photoPath={photoPath} size={96} />
      </View>
      <View>
        <Text variant="heading" role="heading" aria-level={2} center>
          {displayName}
        </Text>
        <Text color="muted" center>{`@${handle}`}</Text>
      </View>
      <Text center aria-live="polite">
        {words}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.xl }, picture: { alignSelf: 'center' } });
