import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** The frame of a route that is presented as a sheet. */
export function SheetScreen(panel: Omit<SheetPanelProps, 'onClose'>): ReactElement {
  const navigation = useNavigation();
  return <SheetPanel {...panel} onClose={() => navigation.goBack()} />;
}
