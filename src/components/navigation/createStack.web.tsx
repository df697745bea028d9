import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { createStackNavigator as createPhoneStack, StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Layer } from './Layer.web';

/**
 * A browser's screens neither slide nor follow a finger, so they are only layered. React Navigation's own stack
 * restyles the whole page at each push, which costs more than drawing the new screen.
 */
function BrowserStack(props: { children: ReactNode }): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  const screens = state.routes.flatMap(route => descriptors[route.key] ?? []);
  const lastOpaque = screens.findLastIndex(
    ({ options }) => (options as StackNavigationOptions).presentation !== 'transparentModal',
  );
  return render(
    <View style={FILL}>
      {screens.map((screen, place) => (
        <Layer
          key={screen.route.key}
          isCovered={place < lastOpaque}
          isUnderSheet={place >= lastOpaque && place < state.index}
        >
          {screen.render()}
        </Layer>
      ))}
    </View>,
  );
}

const FILL = { flex: 1 };

export const createStackNavigator: typeof createPhoneStack = createNavigatorFactory(BrowserStack);
