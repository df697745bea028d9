import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../../../domain/wire/friends';
import { space, useLargeText } from '../../utils/theme';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Bone, Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

interface Props {
  person: Pick<Person, 'displayName' | 'handle' | 'photoPath'>;
  /** How the user stands with them. */
  words: string;
  children: ReactNode;
}

/** The person behind a link, with the next step. */
export function Introduction({ person: { displayName, handle, photoPath }, words, children }: Props): ReactElement {
  useAnnouncement(words);
  return (
    <Card style={!useLargeText() && styles.card}>
      <View style={styles.picture}>
        <Avatar name={displayName} photoPath={photoPath} size={96} />
      </View>
      <View>
        <Text variant="heading" role="heading" aria-level={2} center>
          {displayName}
        </Text>
        <Text variant="caption" color="muted" center>{`@${handle}`}</Text>
      </View>
      <Text center aria-live="polite">
        {words}
      </Text>
      {children}
    </Card>
  );
}

export function IntroductionSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Bone height={300} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ card: { padding: space.xl }, picture: { alignSelf: 'center' } });
