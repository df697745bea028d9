import type { DeviceCache } from './types';

interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export function jsonCache(storage: TextStorage): DeviceCache {
  return {
    get: key =>
      storage
        .getItem(key)
        .then(text => JSON.parse(text ?? 'null'))
        .catch(() => null),
    set: (key, value) =>
      storage.setItem(key, JSON.stringify(value ?? null)).then(
        () => true,
        () => false,
      ),
    remove: key => storage.removeItem(key),
    wipe: () => storage.clear(),
  };
}
