import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

import { currentTrail } from '../../navigation/history';
import type { ViewParams } from '../../navigation/routes';

interface DrillDown {
  /** Opens a narrower view of this screen, which Back leaves. */
  down(view: ViewParams): void;
  /**
   * Returns to the view that `isWanted`, as it was left. After a link straight to a narrow view there is none to
   * return to, so `view` takes this one's place.
   */
  up(view: ViewParams, isWanted: (earlier: ViewParams) => boolean): void;
}

const withoutBlanks = (view: ViewParams): ViewParams =>
  Object.fromEntries(Object.entries(view).filter(([, value]) => value));

export function useDrillDown(): DrillDown {
  const navigation = useNavigation();
  const { name } = useRoute();
  return {
    down: (view) => navigation.dispatch(StackActions.push(name, withoutBlanks(view))),
    up(view, isWanted) {
      const newestFirst = currentTrail(navigation.getState()?.routes ?? []).reverse();
      const steps = newestFirst.findIndex((route) => route.name !== name || isWanted(route.params ?? {}));
      navigation.dispatch(
        newestFirst[steps]?.name === name
          ? StackActions.pop(steps)
          : { type: 'REPLACE_PARAMS', payload: { params: withoutBlanks(view) } },
      );
    },
  };
}
