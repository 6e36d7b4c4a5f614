import type { Section } from '../../navigation/section';

import { ScoreboardScreen } from './ScoreboardScreen';

export const scoreboardSection: Section = {
  route: 'Scoreboard',
  title: 'Scoreboard',
  icon: 'trophy-outline',
  screens: { Scoreboard: { path: 'scoreboard', component: ScoreboardScreen } },
  offlineReads: [
    { name: 'scoreboard', params: {} },
    { name: 'scoreboard', params: { by: 'branch' } },
  ],
};
