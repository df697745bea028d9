import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type FocusEvent, type ReactElement } from 'react';

interface Props {
  route: { key: string };
  children: ReactElement;
}

const FILL: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' };
/** Unlike `display`, this keeps a list's scroll position. */
const PUT_AWAY: CSSProperties = { ...FILL, contentVisibility: 'hidden' };

/** React Navigation leaves other tabs, and a screen under a sheet, in reach of the Tab key. This takes them out. */
export function screenLayout({ route, children }: Props): ReactElement {
  return <Coverable route={route}>{children}</Coverable>;
}

function Coverable({ route, children }: Props): ReactElement {
  const isCovered = useNavigationState(({ routes, index }) => routes[index]?.key !== route.key);
  const isTab = useNavigationState(({ type }) => type === 'tab');

  // Coming back, a keyboard carries on from the button that led away.
  const lastButton = useRef<HTMLElement | null>(null);
  const remember = ({ target }: FocusEvent<HTMLElement>): void => {
    lastButton.current = target.matches('button:focus-visible') ? target : null;
  };
  useEffect(() => {
    if (!isCovered && !isTab) lastButton.current?.focus({ preventScroll: true });
  }, [isCovered, isTab]);

  return (
    <div
      data-covered={isCovered || undefined}
      inert={isCovered && !isTab}
      onFocus={remember}
      style={isCovered && isTab ? PUT_AWAY : FILL}
    >
      {children}
    </div>
  );
}
