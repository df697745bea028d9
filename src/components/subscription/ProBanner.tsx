import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, useLargeText } from '../../utils/theme';
import { Pickle } from '../ui/Pickle';
import { Text } from '../ui/Text';

export function ProBanner({ title, detail }: { title: string; detail: string }): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <View style={styles.banner}>
      <View style={styles.words}>
        <Text variant="heading" color="onBrine" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="caption" color="onBrineMuted">
          {detail}
        </Text>
      </View>
      {!isLargeText && <Pickle mood="cheering" size={84} />}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingLeft: 20,
    paddingRight: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.brine,
  },
  words: { flex: 1, gap: space.xs },
}));
