import { useState, type ReactElement } from 'react';
import { Pressable as BrowserPressable, type PressableProps } from 'react-native';

/** As on a phone, a key sinks at the touch and stays down long enough to be seen. It rises after the tap's result. */
const DELAYS = { delayPressIn: 0, delayPressOut: 60 };

/** react-native-web's own would also render for each hover, focus and blur, all of which a tap causes. */
export function Pressable({ style, children, onPressIn, ...rest }: Omit<PressableProps, 'onPressOut'>): ReactElement {
  const [pressed, setPressed] = useState(false);
  return (
    <BrowserPressable
      {...rest}
      {...DELAYS}
      onPressIn={event => {
        setPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={() => setPressed(false)}
      style={typeof style === 'function' ? style({ pressed }) : style}
    >
      {typeof children === 'function' ? children({ pressed }) : children}
    </BrowserPressable>
  );
}
