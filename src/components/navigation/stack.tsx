import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Routes } from './routes';
import { Scene } from './Scene';

export const Stack = createStackNavigator<Routes>();

/** The route's own `SheetScreen` draws the scrim and the rise. */
export const AS_SHEET: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
  cardOverlayEnabled: false,
};

export function useStackOptions(): StackNavigationOptions {
  const still = useReducedMotion() || Platform.OS === 'web';
  // Without the flex a browser lets the page scroll in place of the screen's list.
  return { headerShown: false, cardStyle: { flex: 1 }, animation: still ? 'none' : 'default' };
}

export function stackScene({ children }: { children: ReactElement }): ReactElement {
  return <Scene>{children}</Scene>;
}
