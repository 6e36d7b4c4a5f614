import type { Section } from '../../navigation/section';

import { FavoritesScreen } from './FavoritesScreen';

export { FavoriteButton } from './components/FavoriteButton';
export { NoteDraftProvider, NoteEditor } from './components/NoteEditor';
export { AddNoteButton, CustomerNotes } from './components/notes';

export const favoritesSection: Section = {
  route: 'Favorites',
  title: 'Favorites & Notes',
  icon: 'star-outline',
  screens: { Favorites: { path: 'favorites', component: FavoritesScreen } },
};
