import {
  calendarIn,
  type Favorite,
  type IsoDate,
  type Note,
  noteTextProblem,
  type Prefs,
  type Target,
  targetAmountProblem,
  targetMonthProblem,
} from '@msd/domain';

import { type Context, serverNow, serverTime } from '../context';
import { selectDefaultPeriod } from '../filters/selectors';
import { filterChosen } from '../filters/slice';

import { makeEdit, newRecordId, queueEdit, queueEdits } from './queue';
import { selectFavorites, selectNotes, selectPrefs, selectTargets } from './selectors';

/** With `id`, it changes that note. */
export type NoteDraft = Pick<Note, 'customerId' | 'text'> & { id?: string };
export type TargetSubject = Pick<Target, 'scope' | 'scopeId' | 'month'>;
export type TargetDraft = TargetSubject & Pick<Target, 'amount'>;
export type PrefsChange = Partial<Pick<Prefs, 'defaultBranchId' | 'defaultPeriod'>>;

function refuse(problem: string | null): void {
  if (problem) throw new Error(problem);
}

export const companyToday = (context: Context): IsoDate =>
  calendarIn(context.getState().session.session?.timeZone ?? 'UTC')(new Date(serverNow(context)));

export async function saveNote(context: Context, { id, customerId, text }: NoteDraft): Promise<void> {
  refuse(noteTextProblem(text));
  const createdAt = selectNotes(context.getState()).find((note) => note.id === id)?.createdAt ?? serverTime(context);
  await queueEdit(context, 'notes', 'save', { id: id ?? newRecordId(context.platform), customerId, text, createdAt });
}

export const findTarget = <Row extends TargetSubject>(targets: Row[], subject: TargetSubject): Row | undefined =>
  targets.find(
    ({ scope, scopeId, month }) => scope === subject.scope && scopeId === subject.scopeId && month === subject.month,
  );

export async function saveTarget(context: Context, draft: TargetDraft, editing?: Target): Promise<void> {
  const { scope, scopeId, month, amount } = draft;
  refuse(targetAmountProblem(amount) ?? targetMonthProblem(month, companyToday(context)));
  const id = findTarget(selectTargets(context.getState()), draft)?.id ?? newRecordId(context.platform);
  const save = makeEdit(context, 'targets', 'save', { id, scope, scopeId, month, amount });
  if (!editing || findTarget([editing], draft)) return queueEdits(context, save);
  const removal = makeEdit(context, 'targets', 'delete', editing);
  await queueEdits(context, save, { ...removal, order: save.order + 1, replacedBy: save.id });
}

export async function setFavorite(
  context: Context,
  kind: Favorite['kind'],
  refId: string,
  isFavorite: boolean,
): Promise<void> {
  const held = selectFavorites(context.getState()).find((row) => row.kind === kind && row.refId === refId);
  if (held && !isFavorite) await queueEdit(context, 'favorites', 'delete', held);
  if (!held && isFavorite) {
    const id = newRecordId(context.platform);
    await queueEdit(context, 'favorites', 'save', { id, kind, refId, createdAt: serverTime(context) });
  }
}

export async function savePrefs(context: Context, change: PrefsChange): Promise<void> {
  const state = context.getState();
  const held = selectPrefs(state);
  await queueEdit(context, 'prefs', 'save', {
    id: held?.id ?? newRecordId(context.platform),
    biometricEnabled: state.session.biometrics.enabled,
    defaultBranchId: change.defaultBranchId === undefined ? (held?.defaultBranchId ?? null) : change.defaultBranchId,
    defaultPeriod: change.defaultPeriod ?? selectDefaultPeriod(state),
  });
  // A new default shows at once, in place of what the top bar had.
  if (change.defaultBranchId !== undefined) context.dispatch(filterChosen({ branch: undefined }));
  if (change.defaultPeriod !== undefined) context.dispatch(filterChosen({ period: undefined }));
}
