import type { Push } from './types';

export const unsupportedPush: Push = {
  permission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  token: async () => null,
  onTokenRefresh: () => () => {},
  async deleteToken() {},
  listen: () => () => {},
};
