import type { Section } from '../../navigation/section';

import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';

export const ordersSection: Section = {
  route: 'Orders',
  title: 'Order Status',
  icon: 'clipboard-text-outline',
  screens: {
    Orders: { path: 'orders', component: OrdersScreen },
    Order: { path: 'orders/:orderNo', component: OrderScreen },
  },
  offlineReads: [{ name: 'orders', params: {} }],
};
