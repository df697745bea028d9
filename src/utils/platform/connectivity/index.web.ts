import type { Connectivity } from './types';

export const connectivity: Connectivity = {
  watch(listener) {
    const tell = (): void => listener(navigator.onLine);
    const watching = new AbortController();
    window.addEventListener('online', tell, { signal: watching.signal });
    window.addEventListener('offline', tell, { signal: watching.signal });
    tell();
    return () => watching.abort();
  },
};
