import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 20_000 } } };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'product',
          include: ['{core,server,client,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/{real-data,operations}/**'],
          ...timeouts,
        },
      },
      { test: { name: 'operations', include: ['test/operations/**/*.test.ts'], ...timeouts } },
      { test: { name: 'real-data', include: ['test/real-data/**/*.test.ts'], ...timeouts } },
    ],
  },
});
