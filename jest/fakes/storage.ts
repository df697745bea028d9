import type { Spec as AsyncStorageSpec } from '../../node_modules/@react-native-async-storage/async-storage/lib/typescript/native-module/NativeAsyncStorage';
import type { Spec as KeychainSpec } from '../../node_modules/react-native-keychain/lib/typescript/NativeKeychainManager';
import { fake } from './fake';

export function fakeAsyncStorage() {
  const databases: Record<string, Map<string, string | null>> = {};
  const open = (name: string) => (databases[name] ??= new Map());
  return fake<AsyncStorageSpec>()({
    getValues: async (name, keys) => keys.map(key => ({ key, value: open(name).get(key) ?? null })),
    async setValues(name, entries) {
      for (const { key, value } of entries) open(name).set(key, value);
      return entries;
    },
    removeValues: async (name, keys) => keys.forEach(key => open(name).delete(key)),
    clearStorage: async name => open(name).clear(),
  });
}

export function fakeKeychain() {
  const entries = new Map<string, { service: string; storage: string; username: string; password: string }>();
  const serviceIn = (options: unknown) => (options as { service: string }).service;
  return fake<KeychainSpec>()({
    async setGenericPasswordForOptions(options, username, password) {
      const place = { service: serviceIn(options), storage: 'keychain' };
      entries.set(place.service, { ...place, username, password });
      return place;
    },
    getGenericPasswordForOptions: async options => entries.get(serviceIn(options)) ?? false,
    resetGenericPasswordForOptions: async options => entries.delete(serviceIn(options)),
  });
}
