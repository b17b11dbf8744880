import {MAX_FLOORS} from '@sanh/common/directory/inputs';
import {newId} from '../../../platform/database/columns';
import {floorKey} from '../../floors/floorKey';
import {BLANK_PLAN, type floors} from '../../tables';

type FloorRow = typeof floors.$inferSelect;

/** Finds floors by label, and makes those that a file is the first to name. */
export class FloorBook {
  private readonly idsByCenter = new Map<string, Map<string, string>>();
  private readonly unsaved: FloorRow[] = [];

  constructor(stored: FloorRow[]) {
    for (const {id, centerId, label} of stored) {
      this.idsIn(centerId).set(floorKey(label), id);
    }
  }

  /** Null when the center has no room for another floor. */
  idOf(centerId: string, label: string): string | null {
    const ids = this.idsIn(centerId);
    const known = ids.get(floorKey(label));
    if (known) return known;
    if (ids.size >= MAX_FLOORS) return null;

    const id = newId();
    ids.set(floorKey(label), id);
    this.unsaved.push({id, centerId, label, ...BLANK_PLAN});
    return id;
  }

  takeUnsaved(): FloorRow[] {
    return this.unsaved.splice(0);
  }

  private idsIn(centerId: string): Map<string, string> {
    const ids = this.idsByCenter.get(centerId) ?? new Map<string, string>();
    this.idsByCenter.set(centerId, ids);
    return ids;
  }
}
