import { useEffect, useRef, type CSSProperties, type FocusEvent, type ReactNode } from 'react';
import { useAfterFrame } from '../ui/afterFrame';

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};

const STYLES = {
  top: FILL,
  /** Under a sheet or a pushed screen. It stays drawn, so that going back has nothing to draw. */
  below: FILL,
  /** A finger is on what leads to it. It is drawn behind the top screen, ready for the release. */
  next: { ...FILL, zIndex: -1 },
  /** This keeps a list's scroll position, unlike `display`, and restyles nothing inside, unlike `visibility`. */
  away: { ...FILL, zIndex: -1, contentVisibility: 'hidden' },
} satisfies Record<string, CSSProperties>;

export type Place = keyof typeof STYLES;

/** A screen in the page. One that is not on top is out of reach of the Tab key and of screen readers. */
export function Layer({ place, children }: { place: Place; children: ReactNode }): ReactNode {
  const isCovered = place !== 'top';
  // `inert` restyles all that is inside, so it waits for the frame.
  const isInert = useAfterFrame(place === 'below');

  // Coming back, a keyboard carries on from the button that led away.
  const lastButton = useRef<HTMLElement | null>(null);
  const remember = ({ target }: FocusEvent<HTMLElement>): void => {
    lastButton.current = target.matches('button:focus-visible') ? target : null;
  };
  const takesFocus = !isCovered && !isInert;
  useEffect(() => {
    if (takesFocus && document.activeElement === document.body) lastButton.current?.focus({ preventScroll: true });
  }, [takesFocus]);

  return (
    <div
      aria-hidden={isCovered || undefined}
      data-covered={isCovered || undefined}
      inert={isInert}
      onFocus={remember}
      style={STYLES[place]}
    >
      {children}
    </div>
  );
}
