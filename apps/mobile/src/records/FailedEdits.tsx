import { type ReactElement, useState } from 'react';

import type { Favorite, Note, Target } from '@msd/domain';
import { type FailedEdit, useFailedEdits, useNotes } from '@msd/state';
import { Button, Card, Text, useFormat } from '@msd/ui';

import { FormDialog } from '../forms/FormDialog';
import { Problem } from '../forms/TextField';
import { useAttempt } from '../forms/useAttempt';
import { Toast } from '../frame/Toast';

import { useRecordName, useTargetHolders } from './names';

function FailedNote({ note }: { note: Note }): ReactElement {
  return (
    <>
      <Text variant="caption">{`Note on ${useRecordName('customer', note.customerId)}`}</Text>
      <Text selectable>{note.text}</Text>
    </>
  );
}

function FailedTarget({ target }: { target: Target }): ReactElement {
  const format = useFormat();
  const { name } = useTargetHolders().of(target);
  return <Text selectable>{`Target for ${name}, ${format.month(target.month)}: ${format.money(target.amount)}`}</Text>;
}

function FailedFavorite({ favorite }: { favorite: Favorite }): ReactElement {
  return <Text>{`Favorite: ${useRecordName(favorite.kind, favorite.refId)}`}</Text>;
}

function FailedEditsDialog({ edits, onClose }: { edits: FailedEdit[]; onClose: () => void }): ReactElement {
  const { dismiss } = useFailedEdits();
  const notes = useNotes();
  const { run, problem } = useAttempt();
  const keepAsNew = (id: string, { customerId, text }: Note): void =>
    run(() => notes.save({ customerId, text }).then(() => dismiss(id)));

  return (
    <FormDialog
      title={edits.length === 1 ? 'An edit was not saved' : `${edits.length} edits were not saved`}
      submitLabel="Dismiss"
      closeLabel="Later"
      onSubmit={() => run(() => Promise.all(edits.map(({ id }) => dismiss(id))))}
      onClose={onClose}
    >
      {edits.map((edit) => (
        <Card key={edit.id}>
          {edit.kind === 'notes' && <FailedNote note={edit.record} />}
          {edit.kind === 'targets' && <FailedTarget target={edit.record} />}
          {edit.kind === 'favorites' && <FailedFavorite favorite={edit.record} />}
          {edit.kind === 'prefs' && <Text>Your default branch and period</Text>}
          <Text variant="label" tone="bad">
            {(edit.action === 'delete' ? 'Not deleted. ' : '') + edit.problem.message}
          </Text>
          {edit.kind === 'notes' && edit.action === 'save' && edit.problem.reason === 'lost' && (
            <Button label="Keep as a new note" onPress={() => keepAsNew(edit.id, edit.record)} />
          )}
        </Card>
      ))}
      <Problem>{problem}</Problem>
    </FormDialog>
  );
}

/** Shows each edit that the server refused or that lost a conflict, with its text, until the user dismisses it. */
export function FailedEdits(): ReactElement | null {
  const format = useFormat();
  const { rows } = useFailedEdits();
  const [postponed, setPostponed] = useState<string[]>([]);
  if (rows.length === 0) return null;
  if (rows.some(({ id }) => !postponed.includes(id))) {
    return <FailedEditsDialog edits={rows} onClose={() => setPostponed(rows.map(({ id }) => id))} />;
  }
  return (
    <Toast action={{ label: 'Review', onPress: () => setPostponed([]) }}>
      {`${format.count(rows.length, 'edit')} not saved`}
    </Toast>
  );
}
