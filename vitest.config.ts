import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,scripts}/**/*.test.ts'],
    globalSetup: 'server/testing/template.ts',
    // Files share a worker, which then loads the server and compiles the embedded database once.
    isolate: false,
    // The default leaves a core free, though a worker often waits for its server's timers.
    maxWorkers: '100%',
    testTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    hookTimeout: 120_000,
  },
});
