import type { Section } from '../../navigation/section';

import { ScheduleScreen, WHOLE_BOARD } from './ScheduleScreen';

export const scheduleSection: Section = {
  route: 'Schedule',
  title: 'Schedule Inquiry',
  icon: 'saw-blade',
  screens: { Schedule: { path: 'schedule', component: ScheduleScreen } },
  offlineReads: [{ name: 'schedule', params: WHOLE_BOARD }],
};
