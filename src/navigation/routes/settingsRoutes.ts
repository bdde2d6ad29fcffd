import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { HelpScreen } from '../../screens/help/HelpScreen';
import { PrivacyScreen } from '../../screens/legal/PrivacyScreen';
import { AboutScreen } from '../../screens/legal/AboutScreen';
import type { RouteDefinitions } from '../routeTypes';

export type SettingsParamList = {
  Settings: undefined;
  Help: { topic?: string } | undefined;
  Privacy: undefined;
  About: undefined;
};

export const settingsRoutes: RouteDefinitions<keyof SettingsParamList> = {
  Settings: { path: 'settings', getComponent: () => SettingsScreen },
  Help: { path: 'help', getComponent: () => HelpScreen, isAvailableInOnboarding: true },
  Privacy: { path: 'privacy', getComponent: () => PrivacyScreen, isAvailableInOnboarding: true },
  About: { path: 'about', getComponent: () => AboutScreen, isAvailableInOnboarding: true },
};
