import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import House from 'lucide-react-native/icons/house';
import Smile from 'lucide-react-native/icons/smile';
import Zap from 'lucide-react-native/icons/zap';
import { memo, use, type ReactElement } from 'react';
import { View } from 'react-native';
import { EDGE, makeStyles, radius, space } from '../../utils/theme';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import type { TabRoutes } from './routes';

const TABS = {
  Home: { label: 'Home', icon: House },
  QuickPick: { label: 'Quick Pick', icon: Zap },
  Create: { label: 'Create', icon: CirclePlus },
  Profile: { label: 'Profile', icon: Smile },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => (
        <Tab key={key} routeKey={key} name={name} selected={index === state.index} navigation={navigation} />
      ))}
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: string;
  selected: boolean;
}

const Tab = memo(function Tab({ routeKey, name, selected, navigation }: TabProps) {
  const styles = useStyles();
  const { label, icon } = TABS[name as keyof TabRoutes];

  function press(): void {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!selected) navigation.navigate(name);
  }

  return (
    <Tappable role="tab" aria-label={label} aria-selected={selected} repeatable onPress={press} style={styles.tab}>
      {({ pressed }) => (
        <>
          <View style={[styles.pill, pressed && styles.pressed, selected && styles.selected]}>
            <Icon icon={icon} color={selected ? 'onAccent' : 'muted'} size={22} />
          </View>
          <Text variant="badge" color={selected ? 'ink' : 'muted'} numberOfLines={1}>
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
});

const useStyles = makeStyles(colors => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopColor: colors.line, borderTopWidth: EDGE },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: 6 },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  pressed: { backgroundColor: colors.sunken },
  selected: { backgroundColor: colors.accent },
}));
