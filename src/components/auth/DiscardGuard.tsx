import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Asks before Back, in any of its forms, throws typed changes away. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  function discard(): void {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      visible={leaving !== null}
      title="Discard your changes?"
      message="You haven't saved them yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onConfirm={discard}
      onClose={() => setLeaving(null)}
    />
  );
}
