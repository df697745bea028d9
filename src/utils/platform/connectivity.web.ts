export const connectivity = {
  watch(listener: (isOnline: boolean) => void): () => void {
    const tell = (): void => listener(navigator.onLine);
    const watching = new AbortController();
    window.addEventListener('online', tell, { signal: watching.signal });
    window.addEventListener('offline', tell, { signal: watching.signal });
    tell();
    return () => watching.abort();
  },
};
