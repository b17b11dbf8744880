import type {Context} from '../platform/context';
import {found} from '../platform/errors';
import {requireScope, type Ownership} from '../platform/scope';

/** The first row, if the caller may see it. The operator's systems see all. */
export function foundInScope<Row extends Ownership>(
  {viewer}: Context,
  rows: readonly Row[],
): Row {
  const row = found(rows);
  if (viewer) requireScope(viewer, row);
  return row;
}
