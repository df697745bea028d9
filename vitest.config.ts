import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    hookTimeout: 120_000,
  },
});
