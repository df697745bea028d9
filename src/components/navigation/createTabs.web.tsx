import {
  BottomTabBarHeightContext,
  type BottomTabBarProps,
  type createBottomTabNavigator as createPhoneTabs,
} from '@react-navigation/bottom-tabs';
import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Layer, type Place } from './Layer.web';
import { useForOneTap } from './useForOneTap.web';

interface Props {
  tabBar: (props: BottomTabBarProps) => ReactNode;
  children: ReactNode;
}

/** React Navigation's own tabs restyle both screens at each change, and leave covered ones in the Tab key's reach. */
function BrowserTabs({ tabBar, ...props }: Props): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const insets = useSafeAreaInsets();
  const { routes, index, preloadedRouteKeys: preloaded } = state;
  const topKey = routes[index]!.key;
  const [built] = useState(() => new Set<string>());
  for (const key of [topKey, ...preloaded]) built.add(key);

  const nextKey = useForOneTap(preloaded.length > 0 ? preloaded : undefined)?.at(-1);
  const placeOf = (key: string): Place => {
    if (key === topKey) return 'top';
    return key === nextKey ? 'next' : 'away';
  };
  return render(
    <View style={FILL}>
      <View style={FILL}>
        {/* A browser's keyboard shrinks the page, so nothing has to rise over the bar. */}
        <BottomTabBarHeightContext value={0}>
          {routes.map(({ key }) => (
            <Layer key={key} place={placeOf(key)}>
              {built.has(key) && descriptors[key]?.render()}
            </Layer>
          ))}
        </BottomTabBarHeightContext>
      </View>
      {tabBar({ state, descriptors, navigation, insets } as unknown as BottomTabBarProps)}
    </View>,
  );
}

const FILL = { flex: 1 };

export const createBottomTabNavigator: typeof createPhoneTabs = createNavigatorFactory(BrowserTabs);
