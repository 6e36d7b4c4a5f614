import type { ReactElement } from 'react';

import type { Named, Note } from '@msd/domain';
import { type Listed, useNotes } from '@msd/state';
import { Button, Card, Text, useFormat } from '@msd/ui';

import { EditActions, NoRecords, RecordRow } from '../../../records/RecordRow';

import { useNoteEditor } from './NoteEditor';

interface NoteRowProps {
  note: Listed<Note>;
  customer: Named;
  onDelete: (note: Note) => Promise<void>;
  /** Above the text, in a list of several customers' notes. */
  heading?: ReactElement;
}

export function NoteRow({ note, customer, onDelete, heading }: NoteRowProps): ReactElement {
  const format = useFormat();
  const edit = useNoteEditor();
  return (
    <RecordRow
      testID="note"
      unsent={note.unsent}
      actions={
        <EditActions
          what="note"
          question="Delete this note?"
          detail={note.text}
          onEdit={() => edit({ customer, note })}
          onDelete={() => onDelete(note)}
        />
      }
    >
      {heading}
      <Text selectable>{note.text}</Text>
      <Text variant="caption">{format.time(note.updatedAt)}</Text>
    </RecordRow>
  );
}

export function AddNoteButton({ customer }: { customer: Named }): ReactElement {
  const edit = useNoteEditor();
  return <Button kind="primary" icon="plus" label="Note" aria-label="New note" onPress={() => edit({ customer })} />;
}

/** The user's notes on one customer, as a card. */
export function CustomerNotes({ customer }: { customer: Named }): ReactElement {
  const { rows, loaded, remove } = useNotes(customer.id);
  const edit = useNoteEditor();
  return (
    <Card title="Your notes" aside={<Button icon="plus" label="Add note" onPress={() => edit({ customer })} />}>
      {rows.map((note) => (
        <NoteRow key={note.id} note={note} customer={customer} onDelete={remove} />
      ))}
      {rows.length === 0 && (
        <NoRecords loaded={loaded} title="No notes yet" message="Add a note to remember what you talked about." />
      )}
    </Card>
  );
}
