import type {Store} from '@sanh/common/directory/models';
import type {PlanPin} from './arrangePins';

/** The pins of those stores that have one. */
export function pinsOf(stores: readonly Store[]): PlanPin[] {
  return stores.flatMap(({id, name, isService, pinX: x, pinY: y}) =>
    x === null || y === null ? [] : {id, label: name, isService, x, y},
  );
}
