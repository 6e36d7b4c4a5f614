import { type ComponentType, createContext, useContext } from 'react';

import type { ReadRequest, Role } from '@msd/domain';
import type { IconName } from '@msd/ui';

import type { RouteName, ScreenProps, SectionRoute } from './routes';

/** One entry of the side list, with the screens that belong to it. */
export interface Section<Route extends SectionRoute = SectionRoute> {
  /** The screen that the entry opens. */
  route: Route;
  title: string;

  icon: IconName;
  /** A `:name` in a link's path takes the route parameter of that name; the others go in the query string. */
  screens: { [Name in RouteName]?: { path: string; component: ComponentType<ScreenProps<Name>> } };
  /** What its first screen reads, to be saved for offline use. The user's default filters are added. */
  offlineReads?: ReadRequest[];
  /** Absent when every role has it. */
  roles?: Role[];
}

export const isOpenTo = ({ roles }: Section, role: Role | undefined): boolean =>
  !roles || roles.some((allowed) => allowed === role);

/** Screens get the list from here, since the list imports them. */
export const SectionsContext = createContext<Section[]>([]);

export const useSections = (): Section[] => useContext(SectionsContext);
