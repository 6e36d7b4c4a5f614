import type { ReactElement } from 'react';

import { isIsoDate, JOB_STATUSES, MAX_PAGE_SIZE } from '@msd/domain';
import { useToday } from '@msd/state';
import { Stack, Toolbar } from '@msd/ui';

import { oneOf, Screen, useScreenPages, useViewParams } from '../../frame';
import { OptionMenu, StatusFilter, useLastAnswer } from '../../frame/lists';

import { Board } from './components/Board';
import { WeekStrip } from './components/WeekStrip';

/** Jobs that need attention come first, so a short card still shows them. */
export const WHOLE_BOARD = { perWorkCenter: 5, limit: MAX_PAGE_SIZE };

export function ScheduleScreen(): ReactElement {
  const [view, setView] = useViewParams();
  const today = useToday();
  const { workCenter } = view;
  const date = view.date && isIsoDate(view.date) ? view.date : undefined;
  const status = oneOf(view.status, JOB_STATUSES);
  const read = useScreenPages('schedule', { date, status, workCenter, ...(!workCenter && WHOLE_BOARD) });
  const latest = useLastAnswer(read);

  const controls = (
    <Stack>
      <WeekStrip
        date={date ?? read.data?.date ?? today}
        today={today}
        week={latest?.week}
        onChange={(day) => setView({ date: day === today ? undefined : day })}
      />
      <Toolbar>
        <OptionMenu
          label="Work center"
          all="All work centers"
          options={latest?.workCenters}
          value={workCenter}
          onChange={(value) => setView({ workCenter: value })}
        />
        <StatusFilter
          statuses={JOB_STATUSES}
          counts={latest?.counts}
          all="Any status"
          value={status}
          onChange={(value) => setView({ status: value })}
        />
      </Toolbar>
    </Stack>
  );
  return (
    <Screen
      title="Schedule Inquiry"
      read={read}
      needs="schedule_jobs"
      above={!latest?.missing.includes('schedule_jobs') && controls}
    >
      {(answer) => <Board answer={answer} loadMore={read.loadMore} />}
    </Screen>
  );
}
