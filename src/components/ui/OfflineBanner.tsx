import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react';
import { View } from 'react-native';
import { connection } from '../../utils/stores/connection';
import { makeStyles, radius, space } from '../../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Draws nothing while counts are live. */
export const OfflineBanner = observer(function OfflineBanner() {
  const styles = useStyles();
  const { offline, isHttpOnly } = connection;
  if (!offline && !isHttpOnly) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon icon={offline ? WifiOff : RefreshCw} color="ground" size={16} />
      <Text variant="chip" color="ground">
        {offline ? 'Offline' : "Counts aren't live"}
      </Text>
    </View>
  );
});

const useStyles = makeStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    padding: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.muted,
  },
}));
