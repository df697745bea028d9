import { useEffect, useRef, type CSSProperties, type FocusEvent, type ReactNode } from 'react';

const SHOWN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};
// This keeps a list's scroll position, unlike `display`, and restyles nothing inside, unlike `visibility` and `inert`.
const COVERED: CSSProperties = { ...SHOWN, contentVisibility: 'hidden' };

interface Props {
  isCovered: boolean;
  isUnderSheet?: boolean;
  children: ReactNode;
}

/** A screen in the page. One that is not on top is out of reach of the Tab key and of screen readers. */
export function Layer({ isCovered, isUnderSheet, children }: Props): ReactNode {
  // Coming back, a keyboard carries on from the button that led away.
  const lastButton = useRef<HTMLElement | null>(null);
  const remember = ({ target }: FocusEvent<HTMLElement>): void => {
    lastButton.current = target.matches('button:focus-visible') ? target : null;
  };
  const isOnTop = !isCovered && !isUnderSheet;
  useEffect(() => {
    if (isOnTop && document.activeElement === document.body) lastButton.current?.focus({ preventScroll: true });
  }, [isOnTop]);

  return (
    <div
      aria-hidden={isCovered || undefined}
      data-covered={isCovered || undefined}
      inert={isUnderSheet}
      onFocus={remember}
      style={isCovered ? COVERED : SHOWN}
    >
      {children}
    </div>
  );
}
