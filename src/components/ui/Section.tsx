import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="button" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
