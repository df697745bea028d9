import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Sheet } from './Sheet';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A sheet that opens with no tap, mounted beside the navigator. iOS never presents a Modal that arrives
 * while another sheet or the photo picker is up, so there it is drawn in the app's own view, under them.
 */
export function UnaskedSheet(panel: SheetPanelProps): ReactElement {
  if (Platform.OS !== 'ios') return <Sheet visible {...panel} />;
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <SheetPanel {...panel} />
    </View>
  );
}
