import type { Section } from '../../navigation/section';

import { HomeScreen } from './HomeScreen';

export { shortHeadline } from './headlines';

export const homeSection: Section = {
  route: 'Home',
  title: 'Home',
  icon: 'view-dashboard-outline',
  screens: { Home: { path: '', component: HomeScreen } },
  offlineReads: [{ name: 'home', params: {} }],
};
