import type { ReactElement } from 'react';
import type { ScreenProps } from '../navigation/routes';
import { SheetScreen } from '../ui/Sheet';
import { Offer } from './Offer';
import { useLeaveOnceSubscribed } from './useLeaveOnceSubscribed';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  useLeaveOnceSubscribed(true);
  return (
    <SheetScreen title="Quick Poll Pro">
      <Offer reason={route.params?.reason} />
    </SheetScreen>
  );
}
