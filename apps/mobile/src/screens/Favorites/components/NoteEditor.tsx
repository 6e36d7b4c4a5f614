import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_NOTE_LENGTH, type Named, type Note, noteTextProblem } from '@msd/domain';
import { useNotes, useSession, useSignIn } from '@msd/state';
import { useFormat } from '@msd/ui';

import { FormDialog } from '../../../forms/FormDialog';
import { TextField } from '../../../forms/TextField';
import { useAttempt } from '../../../forms/useAttempt';

interface NoteSubject {
  customer: Named;
  /** Absent for a new note. */
  note?: Note;
}

interface Draft extends NoteSubject {
  /** The server and user that it belongs to. */
  author: string;
  text: string;
}

type SetDraft = (draft: Draft | null) => void;

const DraftContext = createContext<Draft | null>(null);
const SetDraftContext = createContext<SetDraft>(() => undefined);

function useAuthor(): string {
  const session = useSession();
  return JSON.stringify([useSignIn().address, session?.serverId, session?.userId, session?.erpUserCode]);
}

/** The draft lives above the session, so that typed text outlasts a pane that closes and a session that expires. */
export function NoteDraftProvider({ children }: { children: ReactNode }): ReactElement {
  const [draft, setDraft] = useState<Draft | null>(null);
  return (
    <SetDraftContext value={setDraft}>
      <DraftContext value={draft}>{children}</DraftContext>
    </SetDraftContext>
  );
}

export function useNoteEditor(): (subject: NoteSubject) => void {
  const author = useAuthor();
  const setDraft = useContext(SetDraftContext);
  return (subject) => setDraft({ ...subject, author, text: subject.note?.text ?? '' });
}

function NoteDialog({ draft }: { draft: Draft }): ReactElement {
  const { customer, note, text } = draft;
  const format = useFormat();
  const notes = useNotes(customer.id);
  const setDraft = useContext(SetDraftContext);
  const { run, problem, clear } = useAttempt();
  const onClose = (): void => setDraft(null);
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
          setDraft({ ...draft, text: typed });
          clear();
        }}
        problem={length > MAX_NOTE_LENGTH ? noteTextProblem(text.trim()) : problem}
        hint={`${format.number(length)} of ${format.number(MAX_NOTE_LENGTH)} characters. Only you see your notes.`}
        style={styles.text}
      />
    </FormDialog>
  );
}

export function NoteEditor(): ReactElement | null {
  const draft = useContext(DraftContext);
  const author = useAuthor();
  return draft?.author === author ? <NoteDialog draft={draft} /> : null;
}

const styles = StyleSheet.create({
  text: { height: 160, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
});
