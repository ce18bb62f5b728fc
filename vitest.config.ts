import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,client,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/real-data/**', 'test/operations/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
