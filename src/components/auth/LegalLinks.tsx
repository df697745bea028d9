import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';

export function LegalLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <Button label="Terms" variant="quiet" small onPress={() => navigation.navigate('Legal', { page: 'terms' })} />
      <Button label="Privacy" variant="quiet" small onPress={() => navigation.navigate('Legal', { page: 'privacy' })} />
    </View>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', justifyContent: 'center' } });
