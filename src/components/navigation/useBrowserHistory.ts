import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

/** A phone has no address bar. Its links arrive through `destinations`, as a browser's first address does. */
export function useBrowserHistory(): LinkingOptions<Routes> | undefined {
  return undefined;
}
