import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,scripts}/**/*.test.ts'],
    globalSetup: 'server/testing/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
