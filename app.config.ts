import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Gipfelplus',
  slug: 'gipfelplus',
  version: '1.0.0',
  scheme: 'gipfelplus',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
