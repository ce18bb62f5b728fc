import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Cab Fleet Dispatch',
  slug: 'cab-fleet-dispatch-demo',
  platforms: ['web'],
  extra: { mapTilerKey: process.env.MAPTILER_KEY },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
