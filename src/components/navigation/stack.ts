import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { createStackNavigator } from './createStack';
import type { Routes } from './routes';

export const Stack = createStackNavigator<Routes>();

/** The route's own `SheetScreen` draws the scrim and the rise. */
export const AS_SHEET: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
  cardOverlayEnabled: false,
};

export function useStackOptions(): StackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
