import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Cab Fleet Dispatch',
  slug: 'cab-fleet-dispatch',
  scheme: 'cabfleet',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
