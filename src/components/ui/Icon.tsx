import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { useColors, type ColorName } from '../../utils/theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Icons only decorate: the control around one carries the label. */
export const Icon = memo(function Icon({ icon: Shape, color = 'ink', size = 20 }: Props): ReactElement {
  return <Shape color={useColors()[color]} size={size} strokeWidth={2.25} style={KEEP_SIZE} aria-hidden />;
});

const KEEP_SIZE = { flexShrink: 0 };
