import type { ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

export type HeldProps = ViewProps;

export interface SidewaysProps {
  /** The table's own. */
  width: number;
  scrolls: boolean;
  children: ReactNode;
}

/** What scrolls along with the virtualised rows. */
export interface ListParts {
  above: ReactNode;
  head: ReactNode;
  foot: ReactNode;
  below: ReactNode;
  /** The role and name of the table itself. */
  table: ViewProps;
  margin: number;
  minWidth: number;
}

export type ListScrollerProps = ScrollViewProps & { parts: ListParts };
