import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react';
import { useId, useState, type ReactElement } from 'react';
import {
  Dimensions,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';

// A tap often changes what lies under the finger: the next row moves up, Add becomes Cancel, a new card is dealt.
// So the spot that was tapped is dead for a moment, and the second half of a double tap does nothing.

const DEAD_MS = 500;
/** How far apart the halves of a double tap can land. */
const REACH = 28;

interface Tap {
  control: string;
  /** Null for a key or a screen reader, which press a control and no spot. */
  spot: { x: number; y: number; reach: number } | null;
}

const lastTap = observable.box<Tap | null>(null, { deep: false });
let revival: ReturnType<typeof setTimeout> | undefined;

function repeatsLastTap({ control, spot }: Tap): boolean {
  const last = lastTap.get();
  if (!spot || !last?.spot) return control === last?.control;
  return Math.max(Math.abs(spot.x - last.spot.x), Math.abs(spot.y - last.spot.y)) < last.spot.reach;
}

function remember(tap: Tap): void {
  clearTimeout(revival);
  runInAction(() => lastTap.set(tap));
  revival = setTimeout(() => runInAction(() => lastTap.set(null)), DEAD_MS);
}

/** For when rows move by themselves: a finger that is already on its way down is aimed at what was there. */
export function ignoreTapsBriefly(): void {
  const { width, height } = Dimensions.get('window');
  remember({ control: '', spot: { x: width / 2, y: height / 2, reach: Math.max(width, height) / 2 } });
}

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  /** For a tab or a chip, which stays where it is and can be tapped again at once. */
  repeatable?: boolean;
}

/** React Native's Pressable behind the tap guard. Everything that can be tapped is one. */
export function Tappable({ onPress, repeatable, ...pressable }: Props): ReactElement {
  const control = useId();

  function press({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const tap = { control, spot: pageX || pageY ? { x: pageX, y: pageY, reach: REACH } : null };
    // A busy phone aims the second touch before it has drawn the shield.
    if (repeatsLastTap(tap)) return;
    if (!repeatable) remember(tap);
    onPress?.();
  }

  return <Pressable {...pressable} onPress={onPress && press} />;
}

/**
 * Covers the dead spot, so that switches and fields are guarded too and no key sinks for nothing.
 * It is the last child of the app and of each Modal, since a Modal is a window of its own.
 */
export const TapShield = observer(function TapShield() {
  const [width, setWidth] = useState(0);
  // In a wide browser the app is a column in the window's middle.
  const margin = (useWindowDimensions().width - width) / 2;
  const spot = lastTap.get()?.spot;
  return (
    <View style={styles.host} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {spot && width > 0 && (
        <View
          collapsable={false}
          style={[styles.shield, { left: spot.x - margin - spot.reach, top: spot.y - spot.reach, padding: spot.reach }]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute' },
});
