import type { Section } from '../../navigation/section';

import { CustomerScreen } from './CustomerScreen';
import { CustomersScreen } from './CustomersScreen';

export const customersSection: Section = {
  route: 'Customers',
  title: 'Customer 360',
  icon: 'domain',
  screens: {
    Customers: { path: 'customers', component: CustomersScreen },
    Customer: { path: 'customers/:id', component: CustomerScreen },
  },
  offlineReads: [{ name: 'customers', params: {} }],
};
