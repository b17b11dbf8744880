import {useMemo, useState} from 'react';
import type {Option, OptionValue} from '../controls/Option';

/** Every label seen so far, since a search can hide an option once chosen. */
export function useOptionLabels(
  options: readonly Option<OptionValue>[],
): ReadonlyMap<unknown, string> {
  const [labels] = useState(() => new Map<unknown, string>());
  return useMemo(() => {
    for (const {value, label} of options) labels.set(value, label);
    return labels;
  }, [labels, options]);
}
