import type { Billing } from './types';

const unsupported = async (): Promise<{ kind: 'unsupported' }> => ({ kind: 'unsupported' });

export const billing: Billing = {
  product: unsupported,
  purchase: unsupported,
  restore: unsupported,
  owned: async () => [],
  onUnfinished: () => () => {},
};
