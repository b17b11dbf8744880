import {MAX_FLOORS} from '@sanh/common/directory/inputs';
import type {Category} from '@sanh/common/directory/models';
import {sql} from 'drizzle-orm';
import type {z} from 'zod';
import {isAmong, newId} from '../../../platform/database/columns';
import type {Transaction} from '../../../platform/database/transaction';
import {touchCenters} from '../../centers/touchCenters';
import {publish} from '../../publish';
import {floors, stores, units} from '../../tables';
import type {Findings} from '../Findings';
import type {Entries, Entry} from '../reading/checkLines';
import type {storeFormat} from '../reading/formats';
import {FloorBook} from './FloorBook';
import type {Merge} from './Merge';
import type {CenterIds} from './mergeCenters';
import {saveRows} from './saveRows';

type StoreRow = typeof stores.$inferSelect;
type Place = Pick<StoreRow, 'centerId' | 'unitCode'>;

/** What a row says of a store. Whatever it leaves out stays as it is. */
type Stated = Place & Pick<StoreRow, 'floorId' | 'name'> & Partial<StoreRow>;

interface Codes {
  centerIds: CenterIds;
  categories: Map<string, Category>;
}

const UNSTATED = {
  categoryIds: [],
  isService: false,
  pinX: null,
  pinY: null,
  tenantId: null,
  brandId: null,
};

/** A unit holds one store, so a store is known by its unit. */
function keyOf({centerId, unitCode}: Place): string {
  return centerId + unitCode;
}

function resolve(
  {line, value}: Entry<z.output<typeof storeFormat.row>>,
  codes: Codes,
  floorBook: FloorBook,
  findings: Findings,
): Stated | null {
  const {
    center,
    floor,
    categories,
    isService,
    pinX = null,
    pinY = null,
  } = value;
  const centerId = codes.centerIds.get(center);
  if (!centerId) {
    const code = centerId === null ? 'foreign_center' : 'unknown_center';
    return findings.refuseLine(line, code, 'center', center);
  }
  const unknown = categories?.find(code => !codes.categories.has(code));
  if (unknown) {
    return findings.refuseLine(line, 'unknown_category', 'categories', unknown);
  }
  if ((pinX === null) !== (pinY === null)) {
    return findings.refuseLine(line, 'half_pin');
  }
  const floorId = floorBook.idOf(centerId, floor);
  if (!floorId) {
    return findings.refuseLine(line, 'too_many', 'floor', MAX_FLOORS);
  }

  const categoryIds = [...new Set(categories)].flatMap(
    code => codes.categories.get(code)?.id ?? [],
  );
  return {
    centerId,
    floorId,
    unitCode: value.unitCode,
    name: value.name,
    ...(isService !== undefined && {isService}),
    ...(categories && {categoryIds}),
    ...(pinX !== null && {pinX, pinY}),
  };
}

async function storesAt(
  {db}: Transaction,
  places: Place[],
): Promise<Map<string, StoreRow>> {
  const centerIds = sql.param(places.map(place => place.centerId));
  const unitCodes = sql.param(places.map(place => place.unitCode));
  const rows = await db
    .select()
    .from(stores)
    .where(
      isAmong(
        stores.id,
        sql`
        select (select id from ${stores} where center_id = center and unit_code = unit)
        from unnest(${centerIds}::uuid[], ${unitCodes}::text[]) as place (center, unit)
      `,
      ),
    );
  return new Map(rows.map(row => [keyOf(row), row]));
}

export async function mergeStores(
  {tx, findings, save}: Merge,
  batches: Entries<typeof storeFormat>,
  codes: Codes,
): Promise<void> {
  const floorBook = new FloorBook(await tx.db.select().from(floors));
  const isFirst = findings.onlyOnce('unitCode');

  for await (const entries of batches) {
    const rows = entries.flatMap(entry => {
      const stated = resolve(entry, codes, floorBook, findings);
      return stated && isFirst(entry.line, keyOf(stated))
        ? [{stated, centerCode: entry.value.center}]
        : [];
    });
    const stored = await storesAt(
      tx,
      rows.map(row => row.stated),
    );
    const changed = rows.flatMap(({stated, centerCode}) => {
      const before = stored.get(keyOf(stated));
      const after = {...(before ?? {id: newId(), ...UNSTATED}), ...stated};
      const differs = findings.compare('stores', before, after, store => [
        `${centerCode} ${store.unitCode}`,
        store.name,
      ]);
      return differs ? [after] : [];
    });

    await save(async () => {
      const newFloors = floorBook.takeUnsaved();
      await saveRows(tx, floors, newFloors);
      await touchCenters(
        tx,
        newFloors.map(floor => floor.centerId),
      );
      await saveRows(
        tx,
        units,
        changed.map(({centerId, unitCode}) => ({centerId, code: unitCode})),
      );
      await saveRows(tx, stores, changed);
      await publish(tx, 'store', changed);
    });
  }
}
