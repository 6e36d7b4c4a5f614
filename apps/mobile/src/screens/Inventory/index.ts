import type { Section } from '../../navigation/section';

import { InventoryScreen } from './InventoryScreen';

export const inventorySection: Section = {
  route: 'Inventory',
  title: 'Inventory',
  icon: 'warehouse',
  screens: { Inventory: { path: 'inventory', component: InventoryScreen } },
  offlineReads: [{ name: 'inventory', params: {} }],
};
