import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../ui/ConfirmDialog';

const QUESTIONS = {
  unsaved: {
    title: 'Discard your changes?',
    message: "You haven't saved them yet.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  saving: {
    title: 'Still saving',
    message: "If you leave, we'll tell you how it ends. Changes that are refused will be lost.",
    confirmLabel: 'Leave',
    cancelLabel: 'Wait',
  },
};

type Risk = keyof typeof QUESTIONS;

/** Asks before Back, in any of its forms, could throw typed changes away. */
export function DiscardGuard({ risk }: { risk: Risk | null }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<{ action: NavigationAction; risk: Risk } | null>(null);
  usePreventRemove(risk !== null, ({ data }) => setLeaving(risk && { action: data.action, risk }));
  // A save that ends takes its question with it, so that a refusal is in plain sight.
  if (leaving && leaving.risk !== risk) setLeaving(null);

  function leave(): void {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving.action);
  }

  return (
    <ConfirmDialog
      {...QUESTIONS[risk ?? 'unsaved']}
      visible={leaving !== null}
      danger
      onConfirm={leave}
      onClose={() => setLeaving(null)}
    />
  );
}
