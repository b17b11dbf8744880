import type {Center} from '@sanh/common/directory/models';
import {useMemo} from 'react';
import type {Option} from '../../Components/controls/Option';

/** For a pick list, which searches the address too. */
export function useCenterOptions(centers: readonly Center[]): Option[] {
  return useMemo(
    () =>
      centers.map(({id, name, address}) => ({
        value: id,
        label: name,
        detail: address,
      })),
    [centers],
  );
}
