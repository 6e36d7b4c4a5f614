import type { Section } from '../../navigation/section';

import { SettingsScreen } from './SettingsScreen';

export const settingsSection: Section = {
  route: 'Settings',
  title: 'Settings',
  icon: 'tune',
  screens: { Settings: { path: 'settings', component: SettingsScreen } },
};
