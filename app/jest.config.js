// These are published as ES modules alone, or as React Native source.
const COMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'lucide-react-native',
  '@shopify/flash-list',
  '@maplibre',
  'uuid',
  'd3-',
];

function projectFor(platform) {
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babel], '\\.mjs$': ['babel-jest', babel] },
    transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '../test/native/start-server.mjs',
  globalTeardown: '../test/native/stop-server.mjs',
  // One for each platform's screens, also on two cores, where Jest would start one in all.
  maxWorkers: 2,
  testTimeout: 120_000,
};
