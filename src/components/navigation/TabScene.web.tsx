import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Layer } from './Layer.web';

/** React Navigation leaves the other tabs in the page. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  return <Layer isCovered={useNavigationState(state => state.routes[state.index]?.key !== key)}>{children}</Layer>;
}
