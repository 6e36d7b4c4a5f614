import type { Section } from '../../navigation/section';

import { SalespersonScreen } from './SalespersonScreen';

export const salespersonSection: Section = {
  route: 'Salesperson',
  title: 'Salesperson 360',
  icon: 'account-tie-outline',
  screens: { Salesperson: { path: 'salesperson', component: SalespersonScreen } },
  offlineReads: [{ name: 'salesperson360', params: {} }],
};
