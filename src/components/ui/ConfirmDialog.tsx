import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../utils/theme';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Why the last try failed. */
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog(props: Props): ReactElement {
  const { message, confirmLabel, cancelLabel = 'Cancel', danger, busy, error, onConfirm, ...sheet } = props;
  return (
    <Sheet {...sheet} busy={busy}>
      <Text color="muted" style={styles.message}>
        {message}
      </Text>
      {!!error && <Notice tone="error" message={error} />}
      <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" disabled={busy} onPress={sheet.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: space.xs, paddingBottom: space.xs } });
