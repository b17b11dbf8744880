import {fold} from '@sanh/common/rules/vietnamese';

/** `Tầng 1`, `tang 1` and `TẦNG1` are one floor. */
export function floorKey(label: string): string {
  return fold(label).replaceAll(' ', '');
}
