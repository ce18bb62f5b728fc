import { join } from 'node:path';
import expo from 'expo/metro-config';

const config = expo.getDefaultConfig(import.meta.dirname);

export default {
  ...config,
  cacheVersion: config.cacheVersion + (process.env.MAPTILER_KEY ?? ''),
  // The app's source lies outside this project, and live reload needs it watched.
  watchFolders: [join(import.meta.dirname, '../..')],
};
