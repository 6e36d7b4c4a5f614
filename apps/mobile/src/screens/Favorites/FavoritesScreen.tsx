import { type ComponentProps, type ReactElement, useState } from 'react';

import type { Favorite } from '@msd/domain';
import { type Listed, useFavorites, useNotes } from '@msd/state';
import { Button, Card, Grid, Text } from '@msd/ui';

import { CustomerLink, PartLink } from '../../frame';
import { useRecordName } from '../../records/names';
import { NoRecords, RecordRow } from '../../records/RecordRow';
import { RecordsPage } from '../../records/RecordsPage';

import { CustomerChooser } from './components/CustomerChooser';
import { FavoriteButton } from './components/FavoriteButton';
import { useNoteEditor } from './components/NoteEditor';
import { NoteRow } from './components/notes';

const NOTES_AT_A_TIME = 30;

const FAVORITE_LISTS = [
  { kind: 'customer', title: 'Favorite customers', howTo: 'Open a customer in Customer 360 and tap Favorite.' },
  { kind: 'part', title: 'Favorite parts', howTo: 'Find a part in Stock Inquiry and tap its star.' },
] as const;

function FavoriteRow({ favorite: { kind, refId, unsent } }: { favorite: Listed<Favorite> }): ReactElement {
  const name = useRecordName(kind, refId);
  return (
    <RecordRow testID="favorite" unsent={unsent} actions={<FavoriteButton compact kind={kind} refId={refId} />}>
      {kind === 'part' ? <PartLink partId={refId} name={name} /> : <CustomerLink customer={{ id: refId, name }} />}
      <Text variant="caption">{refId}</Text>
    </RecordRow>
  );
}

function NamedNoteRow(props: Pick<ComponentProps<typeof NoteRow>, 'note' | 'onDelete'>): ReactElement {
  const customer = { id: props.note.customerId, name: useRecordName('customer', props.note.customerId) };
  return <NoteRow {...props} customer={customer} heading={<CustomerLink customer={customer} />} />;
}

export function FavoritesScreen(): ReactElement {
  const favorites = useFavorites();
  const notes = useNotes();
  const edit = useNoteEditor();
  const [isChoosing, setIsChoosing] = useState(false);
  const [shownNotes, setShownNotes] = useState(NOTES_AT_A_TIME);

  return (
    <RecordsPage title="Favorites & Notes" subtitle="Only you see these. Favorites are saved for offline use.">
      <Grid minItemWidth={320}>
        {FAVORITE_LISTS.map(({ kind, title, howTo }) => {
          const rows = favorites.rows.filter((favorite) => favorite.kind === kind);
          return (
            <Card key={kind} title={title}>
              {rows.map((favorite) => (
                <FavoriteRow key={favorite.refId} favorite={favorite} />
              ))}
              {rows.length === 0 && (
                <NoRecords loaded={favorites.loaded} title={`No favorite ${kind}s yet`} message={howTo} />
              )}
            </Card>
          );
        })}
      </Grid>
      <Card
        title="Notes"
        aside={<Button kind="primary" icon="plus" label="Add note" onPress={() => setIsChoosing(true)} />}
      >
        {notes.rows.slice(0, shownNotes).map((note) => (
          <NamedNoteRow key={note.id} note={note} onDelete={notes.remove} />
        ))}
        {notes.rows.length > shownNotes && (
          <Button label="Show older notes" onPress={() => setShownNotes(shownNotes + NOTES_AT_A_TIME)} />
        )}
        {notes.rows.length === 0 && (
          <NoRecords
            loaded={notes.loaded}
            title="No notes yet"
            message="Tap Add note here, or on a customer in Customer 360."
          />
        )}
      </Card>
      {isChoosing && (
        <CustomerChooser
          onChoose={(customer) => {
            setIsChoosing(false);
            edit({ customer });
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </RecordsPage>
  );
}
