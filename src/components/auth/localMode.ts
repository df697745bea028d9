import type { ComponentType } from 'react';

/** Metro drops a `require` behind `__DEV__`, so a release build holds no way to be a test account. */
export const TestAccountSheet: ComponentType = __DEV__
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('./TestAccountSheet').TestAccountSheet
  : () => null;
