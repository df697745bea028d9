import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Choice } from '../../../domain/poll';
import { space } from '../../utils/theme';
import { ChoiceMark } from '../ui/ChoiceMark';
import { IconButton } from '../ui/IconButton';
import { Photo } from '../ui/Photo';
import { useCloseOnLeave } from '../ui/Sheet';
import { Tappable, TapShield } from '../ui/Tappable';

interface Props {
  choice: Choice;
  photoPath: string;
  onClose: () => void;
}

export function PhotoViewer({ choice, photoPath, onClose }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const label = `Photo ${choice}`;
  useCloseOnLeave(true, onClose);
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* It also keeps taps from reaching the card, which is this modal's parent in React's tree. */}
      <Tappable accessible={false} tabIndex={-1} onPress={onClose} style={styles.viewer}>
        <Photo photoPath={photoPath} size="full" label={label} />
        <View style={[styles.bar, { top: top + space.md }]}>
          <ChoiceMark choice={choice} size={36} />
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
      </Tappable>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
