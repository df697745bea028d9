import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SystemAppleButton } from '../../utils/platform/appleSignIn';
import { radius, useIsDark } from '../../utils/theme';
import { Tappable } from '../ui/Tappable';

const { BLACK, WHITE } = SystemAppleButton.Style;

/** App Review wants Apple's own artwork. That has no busy state, so it only draws, and the Tappable takes the taps. */
export function AppleButton({ busy, onPress }: { busy: boolean; onPress: () => void }): ReactElement {
  const isDark = useIsDark();
  return (
    <Tappable
      role="button"
      aria-label="Sign in with Apple"
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <View aria-hidden style={styles.face}>
        <SystemAppleButton
          testID="apple-artwork"
          buttonStyle={isDark ? WHITE : BLACK}
          cornerRadius={radius.md}
          onPress={onPress}
          style={styles.artwork}
        />
        {busy && <ActivityIndicator color={isDark ? 'black' : 'white'} style={styles.spinner} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  face: { pointerEvents: 'none' },
  artwork: { height: 54 },
  spinner: { position: 'absolute', top: 0, bottom: 0, right: 12 },
});
