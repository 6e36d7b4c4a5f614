import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_NOTE_LENGTH, type Named, type Note, noteTextProblem } from '@msd/domain';
import { useNotes } from '@msd/state';
import { useFormat } from '@msd/ui';

import { FormDialog } from '../../../forms/FormDialog';
import { TextField } from '../../../forms/TextField';
import { useAttempt } from '../../../forms/useAttempt';

interface NoteSubject {
  customer: Named;
  /** Absent for a new note. */
  note?: Note;
}

function NoteDialog({ customer, note, onClose }: NoteSubject & { onClose: () => void }): ReactElement {
  const format = useFormat();
  const notes = useNotes(customer.id);
  const [text, setText] = useState(note?.text ?? '');
  const { run, problem, clear } = useAttempt();
  const length = [...text].length;

  return (
    <FormDialog
      title={`${note ? 'Edit note' : 'New note'} on ${customer.name}`}
      isChanged={text.trim() !== (note?.text.trim() ?? '')}
      onSubmit={() => run(() => notes.save({ id: note?.id, customerId: customer.id, text: text.trim() }).then(onClose))}
      onClose={onClose}
    >
      <TextField
        label="Note"
        autoFocus
        multiline
        defaultValue={text}
        onChangeText={(typed) => {
          setText(typed);
          clear();
        }}
        problem={length > MAX_NOTE_LENGTH ? noteTextProblem(text.trim()) : problem}
        hint={`${format.number(length)} of ${format.number(MAX_NOTE_LENGTH)} characters. Only you see your notes.`}
        style={styles.text}
      />
    </FormDialog>
  );
}

const EditorContext = createContext<(subject: NoteSubject) => void>(() => undefined);

export const useNoteEditor = (): ((subject: NoteSubject) => void) => useContext(EditorContext);

/** The editor lives above the screens, so that typed text outlasts a turned tablet or a pane that closes. */
export function NoteEditorProvider({ children }: { children: ReactNode }): ReactElement {
  const [subject, setSubject] = useState<NoteSubject | null>(null);
  return (
    <EditorContext value={setSubject}>
      {children}
      {subject && <NoteDialog {...subject} onClose={() => setSubject(null)} />}
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  text: { height: 160, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
});
