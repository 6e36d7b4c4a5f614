import { type ReactElement, useState } from 'react';

import { type IsoMonth, type Target, targetAmountProblem, targetMonthProblem } from '@msd/domain';
import { type TargetDraft, useSession, useTargets, useToday } from '@msd/state';
import { ConfirmDialog, SegmentedControl, SelectMenu, Stack, useFormat } from '@msd/ui';

import { DateField } from '../../../device/DateField';
import { FormDialog } from '../../../forms/FormDialog';
import { Problem, TextField } from '../../../forms/TextField';
import { useAttempt } from '../../../forms/useAttempt';
import { SCOPE_NAMES, useTargetHolders } from '../../../records/names';

const SCOPES = (['salesperson', 'branch'] as const).map((value) => ({ value, label: SCOPE_NAMES[value] }));

interface TargetDialogProps {
  /** Absent for a new target. */
  editing?: Target;
  /** For a new target. */
  month: IsoMonth;
  onSaved: (month: IsoMonth) => void;
  onClose: () => void;
}

export function TargetDialog({ editing, month: shownMonth, onSaved, onClose }: TargetDialogProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const currency = useSession()?.currency;
  const targets = useTargets();
  const holders = useTargetHolders();
  const initial = {
    scope: editing?.scope ?? 'salesperson',
    scopeId: editing?.scopeId ?? null,
    month: editing?.month ?? shownMonth,
    typedAmount: editing ? format.editableAmount(editing.amount) : '',
  };
  const [form, setForm] = useState(initial);
  const change = (fields: Partial<typeof form>): void => setForm((before) => ({ ...before, ...fields }));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isReplacing, setIsReplacing] = useState(false);
  const { run, problem } = useAttempt();

  const { scope, scopeId, month, typedAmount } = form;
  const parsed = format.parseAmount(typedAmount);
  const problems = {
    scopeId: scopeId === null ? `Choose a ${scope}.` : null,
    month: month === '' ? 'Choose a month.' : targetMonthProblem(month, today),
    amount: parsed.amount === null ? parsed.problem : targetAmountProblem(parsed.amount),
  };
  const shownProblems = wasSubmitted ? problems : undefined;
  const draft: TargetDraft | null =
    scopeId !== null && parsed.amount !== null && !problems.month && !problems.amount
      ? { scope, scopeId, month, amount: parsed.amount }
      : null;
  const isSameSubject = scope === editing?.scope && scopeId === editing.scopeId && month === editing.month;
  const duplicate = draft && !isSameSubject ? targets.find(draft) : undefined;

  function save(): void {
    setIsReplacing(false);
    setWasSubmitted(true);
    if (draft) run(() => targets.save(draft, editing).then(() => onSaved(month)));
  }
  const submit = duplicate ? () => setIsReplacing(true) : save;

  return (
    <FormDialog
      title={editing ? 'Edit target' : 'New target'}
      isChanged={editing ? !isSameSubject || typedAmount !== initial.typedAmount : typedAmount !== ''}
      onSubmit={submit}
      onClose={onClose}
    >
      <SegmentedControl
        stretch
        label="Target for"
        options={SCOPES}
        value={scope}
        onChange={(chosen) => chosen !== scope && change({ scope: chosen, scopeId: null })}
      />
      <Stack gap="xs">
        <SelectMenu
          label={SCOPE_NAMES[scope]}
          placeholder={`Choose a ${scope}`}
          options={holders.all
            .filter((holder) => holder.scope === scope && holder.mayEdit)
            .map((holder) => ({ value: holder.scopeId, label: holder.name }))}
          value={scopeId}
          onChange={(chosen) => change({ scopeId: chosen })}
        />
        <Problem>{shownProblems?.scopeId}</Problem>
      </Stack>
      <Stack gap="xs">
        <DateField mode="month" label="Month" value={month} onChange={(chosen) => change({ month: chosen })} />
        <Problem>{shownProblems?.month}</Problem>
      </Stack>
      <TextField
        label={`Amount (${currency})`}
        inputMode="decimal"
        defaultValue={typedAmount}
        onChangeText={(typed) => change({ typedAmount: typed })}
        onSubmitEditing={submit}
        problem={shownProblems?.amount}
        hint={parsed.amount === null ? 'Invoiced sales for the whole month' : format.money(parsed.amount)}
      />
      <Problem>{problem}</Problem>
      {duplicate && (
        <ConfirmDialog
          visible={isReplacing}
          title="Replace the existing target?"
          message={`${holders.of(duplicate).name} already has a target of ${format.money(duplicate.amount)} for ${format.month(month)}. It will become ${format.money(parsed.amount)}.`}
          confirmLabel="Replace"
          onConfirm={save}
          onCancel={() => setIsReplacing(false)}
        />
      )}
    </FormDialog>
  );
}
