import { type ParamListBase, type NavigationProp, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ViewParams } from '../navigation/routes';

const NO_PARAMS: ViewParams = {};

/**
 * The screen's search, grouping and drill-down, which live in its link and so survive a reload.
 * The setter merges; an empty or undefined value leaves the link.
 */
export function useViewParams(): [ViewParams, (changes: ViewParams) => void] {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const params: ViewParams = useRoute().params ?? NO_PARAMS;
  const change = useCallback(
    (changes: ViewParams) =>
      navigation.setParams(
        Object.fromEntries(Object.entries(changes).map(([name, value]) => [name, value || undefined])),
      ),
    [navigation],
  );
  return [params, change];
}

/** A link can hold anything: this gives the value only if it is one of the choices. */
export const oneOf = <Choice extends string>(
  value: string | undefined,
  choices: readonly Choice[],
): Choice | undefined => choices.find((choice) => choice === value);

/** As `oneOf`, for a sort key with or without its leading minus. */
export const sortOf = <Key extends string>(
  value: string | undefined,
  keys: readonly Key[],
): Key | `-${Key}` | undefined => oneOf(value, [...keys, ...keys.map((key) => `-${key}` as const)]);
