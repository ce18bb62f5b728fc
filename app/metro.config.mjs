import expoConfig from 'expo/config';
import expo from 'expo/metro-config';

const config = expo.getDefaultConfig(import.meta.dirname);
const { mapTilerKey = '' } = expoConfig.getConfig(import.meta.dirname).exp.extra;

export default {
  ...config,
  // The web bundle has the key written into it, and Metro's cache would go on giving the old one.
  cacheVersion: config.cacheVersion + mapTilerKey,
  // Metro would leave one of two cores idle.
  maxWorkers: Math.max(2, config.maxWorkers),
};
