import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 20_000 } } };

export default defineConfig({
  test: {
    // Vitest would leave one of two cores idle, and on many would use up PostgreSQL's 100 connections.
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'product',
          include: ['{core,server,client,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/{real-data,operations}/**'],
          // A worker loads the server's code once. Each file still builds its own server and database.
          isolate: false,
          setupFiles: 'test/support/fresh-file.ts',
          ...timeouts,
        },
      },
      { test: { name: 'operations', include: ['test/operations/**/*.test.ts'], ...timeouts } },
      { test: { name: 'real-data', include: ['test/real-data/**/*.test.ts'], ...timeouts } },
    ],
  },
});
