import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useEscapeKey } from './useEscapeKey';

/** The frame of a route that is presented as a sheet. */
export function SheetScreen(panel: Omit<SheetPanelProps, 'onClose'>): ReactElement {
  const navigation = useNavigation();
  const close = (): void => navigation.goBack();
  useEscapeKey(close);
  return <SheetPanel {...panel} onClose={close} />;
}
