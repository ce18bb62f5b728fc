import { defineConfig } from 'vitest/config';

// The simulated phone needs Vitest's module mocks, so this command runs under it.
export default defineConfig({ test: { include: ['test/upgrades/keep-release.ts'], testTimeout: 120_000 } });
