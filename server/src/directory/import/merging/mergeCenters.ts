import {newId} from '../../../platform/database/columns';
import {unprintableIn} from '../../../platform/printable';
import {canSee} from '../../../platform/scope';
import {adoptCenters} from '../../centers/adoptCenters';
import {publish} from '../../publish';
import {centers} from '../../tables';
import type {Entries} from '../reading/checkLines';
import type {centerFormat} from '../reading/formats';
import type {Merge} from './Merge';
import {saveRows} from './saveRows';

type CenterRow = typeof centers.$inferSelect;

/** By code. Null for a center that the importer does not manage. */
export type CenterIds = Map<string, string | null>;

export async function mergeCenters(
  {tx, findings, save}: Merge,
  batches: Entries<typeof centerFormat>,
): Promise<CenterIds> {
  const stored = new Map<string, CenterRow>();
  const ids: CenterIds = new Map();
  for (const center of await tx.db.select().from(centers)) {
    const managed = !tx.viewer || canSee(tx.viewer, {centerId: center.id});
    stored.set(center.code, center);
    ids.set(center.code, managed ? center.id : null);
  }
  const isFirst = findings.onlyOnce('code');
  const updatedAt = tx.clock.now();

  for await (const entries of batches) {
    const changed: CenterRow[] = [];
    for (const {line, value} of entries) {
      if (!isFirst(line, value.code)) continue;
      if (ids.get(value.code) === null) {
        findings.refuseLine(line, 'foreign_center', 'code', value.code);
        continue;
      }
      const unprintable = unprintableIn(value.name + value.address);
      if (unprintable) {
        findings.refuseLine(
          line,
          'unprintable',
          value.name.includes(unprintable) ? 'name' : 'address',
          unprintable,
        );
        continue;
      }
      const before = stored.get(value.code);
      const after = {
        ...(before ?? {id: newId(), hours: [], specialHours: [], updatedAt}),
        ...value,
      };
      ids.set(after.code, after.id);
      if (
        findings.compare('centers', before, after, row => [row.code, row.name])
      ) {
        changed.push({...after, updatedAt});
      }
    }
    await save(async () => {
      const added = changed
        .filter(({code}) => !stored.has(code))
        .map(({id}) => id);
      await saveRows(tx, centers, changed);
      await adoptCenters(tx, added);
      await publish(tx, 'center', changed);
    });
  }
  return ids;
}
