import { customersSection } from '../screens/Customers';
import { dailySnapshotSection } from '../screens/DailySnapshot';
import { favoritesSection } from '../screens/Favorites';
import { homeSection } from '../screens/Home';
import { inventorySection } from '../screens/Inventory';
import { ordersSection } from '../screens/Orders';
import { receivablesSection } from '../screens/Receivables';
import { salesAnalysisSection } from '../screens/SalesAnalysis';
import { salespersonSection } from '../screens/Salesperson';
import { scheduleSection } from '../screens/Schedule';
import { scoreboardSection } from '../screens/Scoreboard';
import { settingsSection } from '../screens/Settings';
import { stockSection } from '../screens/Stock';
import { targetsSection } from '../screens/Targets';

import type { Section } from './section';

/** The side list, links, routes and offline saving all follow from these lists. */
export const DASHBOARDS: Section[] = [
  homeSection,
  scoreboardSection,
  dailySnapshotSection,
  customersSection,
  salespersonSection,
  salesAnalysisSection,
  receivablesSection,
  stockSection,
  ordersSection,
  scheduleSection,
  inventorySection,
];

export const TOOLS: Section[] = [favoritesSection, targetsSection, settingsSection];

export const SECTIONS = [...DASHBOARDS, ...TOOLS];
