import type { Logger } from 'winston';

import type { DemoInfo } from '@msd/domain';

import type { ResetMailer } from './auth/resetMail';
import type { ReplicaReader } from './replica/types';
import type { Settings } from './settings';
import type { Store } from './store/schema';
import type { TargetSlots } from './store/targets';

/** What the routes of one running server work with. */
export interface Backend {
  settings: Settings;
  logger: Logger;
  store: Store;
  replica: ReplicaReader;
  targetSlots: TargetSlots;
  /** Absent when no mail server is set. */
  mailer?: ResetMailer;
  demo: DemoInfo;
  now(): Date;
}
