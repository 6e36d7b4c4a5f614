import {
  addDays,
  foldText,
  isAfterPromise,
  type IsoDate,
  type JOB_SORTS,
  JOB_STATUSES,
  type JobStatus,
  type ScheduleAnswer,
  type ScheduleHeadline,
  type ScheduleJob,
  type ScheduleParams,
  weekStart,
} from '@msd/domain';

import type { ScopedReader, ScopedSource } from '../../scope/types';
import { byName } from '../byName';
import { groupBy } from '../groupBy';
import { sortedBy, sortedPage, type SortValues } from '../paging';
import { remembered } from '../remembered';

import { loadJobs, WORK_CENTER } from './jobs';

/** How many jobs one work center has in one status on one day. */
interface Load {
  date: IsoDate;
  workCenter: string;
  status: JobStatus;
  jobs: number;
}

const loadDays = (reader: ScopedSource, from: IsoDate, to: IsoDate): Promise<Load[]> =>
  reader.query(
    `SELECT scheduled_date AS date, ${WORK_CENTER} AS "workCenter", status, count(*) AS jobs FROM schedule_jobs
     WHERE scheduled_date BETWEEN $from::DATE AND $to::DATE GROUP BY ALL`,
    { from, to },
  );

const countJobs = (loads: Load[], keep: (load: Load) => boolean = () => true): number =>
  loads.reduce((sum, load) => sum + (keep(load) ? load.jobs : 0), 0);

const headlineOf = (loads: Load[]): ScheduleHeadline => ({
  jobs: countJobs(loads),
  held: countJobs(loads, ({ status }) => status === 'Held'),
});

export const loadJobsToday = remembered(['schedule_jobs'], async (reader) =>
  headlineOf(await loadDays(reader, reader.today, reader.today)),
);

const BOARD_ORDER: JobStatus[] = ['Held', 'Running', 'Planned', 'Done'];
/** Held jobs lead, then unfinished ones that miss their promise. */
const urgency = (job: ScheduleJob): number =>
  job.status !== 'Held' && job.status !== 'Done' && isAfterPromise(job) ? 0.5 : BOARD_ORDER.indexOf(job.status);
const byStatus = (a: ScheduleJob, b: ScheduleJob): number => urgency(a) - urgency(b);

function firstOfEachCenter(jobs: ScheduleJob[], most = Infinity): ScheduleJob[] {
  const centers = groupBy(jobs.toSorted(byStatus), ({ workCenter }) => workCenter);
  return [...centers.values()].flatMap((center) => center.slice(0, most));
}

const SORTS: SortValues<ScheduleJob, (typeof JOB_SORTS)[number]> = {
  workCenter: ({ workCenter }) => workCenter,
  jobId: ({ jobId }) => jobId,
  status: urgency,
};

export async function scheduleInquiry(reader: ScopedReader, params: ScheduleParams): Promise<ScheduleAnswer> {
  const { date = reader.today, status, workCenter } = params;
  const monday = weekStart(date);
  const [week, jobs] = await Promise.all([loadDays(reader, monday, addDays(monday, 6)), loadJobs(reader, { date })]);
  const on = (day: IsoDate): Load[] => week.filter((load) => load.date === day);
  const hasStatus = (each: { status: JobStatus }): boolean => !status || each.status === status;
  const isAtCenter = (each: { workCenter: string }): boolean =>
    !workCenter || foldText(each.workCenter) === foldText(workCenter);

  const shown = firstOfEachCenter(jobs.filter(hasStatus).filter(isAtCenter), params.perWorkCenter);

  return {
    date,
    ...sortedPage(shown, [sortedBy(params.sort ?? 'workCenter', SORTS), { read: urgency }], params),
    total: { ...headlineOf(on(date)), afterPromise: jobs.filter(isAfterPromise).length },
    week: Array.from({ length: 7 }, (_, at) => addDays(monday, at)).map((day) => ({
      date: day,
      ...headlineOf(on(day).filter(hasStatus).filter(isAtCenter)),
    })),
    workCenters: [...new Set(week.map((load) => load.workCenter))].sort(byName).map((value) => ({
      value,
      count: countJobs(on(date), (load) => load.workCenter === value && hasStatus(load)),
    })),
    counts: Object.fromEntries(
      JOB_STATUSES.map((each) => [each, countJobs(on(date), (load) => load.status === each && isAtCenter(load))]),
    ) as ScheduleAnswer['counts'],
  };
}
