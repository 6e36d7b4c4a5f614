import { memo, type NamedExoticComponent, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

/** For the cards and charts above a list, which a further page of rows leaves as they are. They must not read the rows. */
export function memoSummary<Props extends { answer: object }>(
  Summary: (props: Props) => ReactElement,
): NamedExoticComponent<Props> {
  return memo(
    Summary,
    ({ answer, ...rest }, { answer: next, ...nextRest }) =>
      shallowEqual({ ...answer, rows: null }, { ...next, rows: null }) && shallowEqual(rest, nextRest),
  );
}
