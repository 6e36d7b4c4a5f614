import type { Section } from '../../navigation/section';

import { TargetsScreen } from './TargetsScreen';

export const targetsSection: Section = {
  route: 'Targets',
  title: 'Targets',
  icon: 'bullseye-arrow',
  screens: { Targets: { path: 'targets', component: TargetsScreen } },
  roles: ['manager', 'management'],
};
