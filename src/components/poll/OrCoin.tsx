import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PICKLE } from '../../utils/theme';
import { CrinkleCoin } from '../ui/CrinkleCoin';
import { Text } from '../ui/Text';

/** The gap between two options, in a row or a column, with the slice that overlaps both. `aside` keeps it off a head or shoes. */
export const OrCoin = memo(function OrCoin({ aside }: { aside?: boolean }) {
  return (
    <View aria-hidden style={[styles.gap, aside && styles.aside]}>
      <CrinkleCoin size={32} fill={PICKLE.flesh} edge={PICKLE.shade} style={styles.coin}>
        <Text variant="badge" allowFontScaling={false} style={styles.word}>
          or
        </Text>
      </CrinkleCoin>
    </View>
  );
});

const styles = StyleSheet.create({
  gap: { width: 8, height: 8, alignSelf: 'center', zIndex: 1, pointerEvents: 'none' },
  aside: { alignSelf: 'flex-start', marginLeft: 60 },
  coin: { position: 'absolute', top: -12, left: -12 },
  word: { color: PICKLE.ink, fontSize: 13, lineHeight: 16, marginTop: -1 },
});
