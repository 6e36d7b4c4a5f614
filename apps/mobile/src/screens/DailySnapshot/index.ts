import type { Section } from '../../navigation/section';

import { DailySnapshotScreen } from './DailySnapshotScreen';

export const dailySnapshotSection: Section = {
  route: 'DailySnapshot',
  title: 'Daily Snapshot',
  icon: 'calendar-today',
  screens: { DailySnapshot: { path: 'daily-snapshot', component: DailySnapshotScreen } },
  offlineReads: [{ name: 'dailySnapshot', params: {} }],
};
