import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';

const FILL: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };
// `display: none` would lose a list's scroll position.
const HIDDEN: CSSProperties = { ...FILL, visibility: 'hidden' };

/** React Navigation leaves covered screens in the page, where the Tab key would reach them. */
export function Scene({ isTab, children }: { isTab?: boolean; children: ReactNode }): ReactNode {
  const { key } = useRoute();
  const isCurrent = useNavigationState(state => state.routes[state.index]?.key === key);
  return (
    <div inert={!useIsFocused()} style={isTab && !isCurrent ? HIDDEN : FILL}>
      {children}
    </div>
  );
}
