import { join } from 'node:path';
import expo from 'expo/metro-config';

// The app's source lies outside this project, and live reload needs it watched.
export default {
  ...expo.getDefaultConfig(import.meta.dirname),
  watchFolders: [join(import.meta.dirname, '../..')],
};
