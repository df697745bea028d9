import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** A modal covers the whole app, so it would outstay its screen after a push, a link or a browser's Back. */
export function useCloseOnLeave(isOpen: boolean, close: () => void): void {
  const navigation = use(NavigationContext);
  useEffect(() => (isOpen ? navigation?.addListener('blur', close) : undefined), [navigation, isOpen, close]);
}
