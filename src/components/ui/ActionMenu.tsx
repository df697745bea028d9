import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  danger?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  visible: boolean;
  onClose: () => void;
  actions: MenuAction[];
}

/** Closes, then runs the chosen action. Keep it mounted while it closes, or iOS never runs the action. */
export function ActionMenu({ actions, ...sheet }: Props): ReactElement {
  const chosen = useRef<MenuAction | null>(null);

  function choose(action: MenuAction): void {
    sheet.onClose();
    // iOS cannot present a dialog or the camera until this sheet has gone.
    if (Platform.OS === 'ios') chosen.current = action;
    else action.onPress();
  }

  function runChosen(): void {
    chosen.current?.onPress();
    chosen.current = null;
  }

  return (
    <Sheet {...sheet} onDismiss={runChosen}>
      <Card flush>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            danger={action.danger}
            trailing={null}
            onPress={() => choose(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
