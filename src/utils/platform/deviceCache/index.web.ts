import { browserStorage } from '../storage/browserStorage';
import { jsonCache } from './jsonCache';

const PREFIX = 'quickpoll.cache.';

export const deviceCache = jsonCache({
  getItem: async key => browserStorage().getItem(PREFIX + key),
  setItem: async (key, text) => browserStorage().setItem(PREFIX + key, text),
  removeItem: async key => browserStorage().removeItem(PREFIX + key),
  async clear() {
    const storage = browserStorage();
    for (const key of Object.keys(storage)) if (key.startsWith(PREFIX)) storage.removeItem(key);
  },
});
