import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useCloseOnLeave } from './useCloseOnLeave';

interface Props extends SheetPanelProps {
  visible: boolean;
  /** iOS calls this once the sheet has gone. */
  onDismiss?: () => void;
}

/** A sheet over the whole app. It covers toasts, so show its errors inside it. */
export function Sheet({ visible, onDismiss, ...panel }: Props): ReactElement {
  useCloseOnLeave(visible, panel.onClose);
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}
      onDismiss={onDismiss}
    >
      <SheetPanel {...panel} />
    </Modal>
  );
}
