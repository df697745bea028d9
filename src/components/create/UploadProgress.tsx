import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../utils/theme';

export function UploadProgress({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading photos"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    height: 8,
    marginVertical: 5,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  done: { height: '100%', backgroundColor: colors.accent },
}));
