import type { ComponentProps, ReactElement } from 'react';

import { useSyncStatus } from '@msd/state';
import { Banner } from '@msd/ui';

import { useAttempt } from '../forms/useAttempt';
import { Page, ScrollBody, useRefreshControl } from '../frame';

/** The frame of the screens that list what the user keeps. They work offline as they do online. */
export function RecordsPage({ children, ...bar }: ComponentProps<typeof Page>): ReactElement {
  const { online, syncNow } = useSyncStatus();
  const { run, busy } = useAttempt();
  const refreshControl = useRefreshControl({ refreshing: busy, refresh: async () => run(syncNow) });
  return (
    <Page {...bar}>
      {!online && <Banner icon="cloud-off-outline">Offline — your edits are sent when the connection is back</Banner>}
      <ScrollBody refreshControl={refreshControl}>{children}</ScrollBody>
    </Page>
  );
}
