import type { Section } from '../../navigation/section';

import { LotsScreen } from './LotsScreen';
import { StockScreen } from './StockScreen';

export const stockSection: Section = {
  route: 'Stock',
  title: 'Stock Inquiry',
  icon: 'magnify',
  screens: { Stock: { path: 'stock', component: StockScreen }, Lots: { path: 'stock/:partId', component: LotsScreen } },
  offlineReads: [{ name: 'stock', params: {} }],
};
