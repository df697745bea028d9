import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHOICES } from '../../../domain/poll';
import { space } from '../../utils/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceMark } from '../ui/ChoiceMark';
import { Bone } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export function LockedVoters(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      {CHOICES.map(choice => (
        <View key={choice} style={styles.voter}>
          <Bone height={32} width={32} round />
          <View style={styles.name}>
            <Bone height={14} width={choice === 'A' ? '70%' : '50%'} />
          </View>
          <ChoiceMark choice={choice} size={24} />
        </View>
      ))}
      <Text color="muted" center>
        Subscribe to see who voted, and what they picked.
      </Text>
      <Button
        label="See who voted"
        icon={Lock}
        variant="secondary"
        onPress={() => navigation.navigate('Paywall', { reason: 'voters' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  voter: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
