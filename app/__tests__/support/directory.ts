import {directoryEndpoints} from '@sanh/common/directory/endpoints';

export function everyDay(open, close) {
  return [0, 1, 2, 3, 4, 5, 6].map(weekday => ({weekday, open, close}));
}

export function aCenter(name, fields = {}) {
  const id = fields.id ?? crypto.randomUUID();
  return {
    id,
    code: id.slice(0, 8),
    name,
    address: '12 Tràng Tiền, Hà Nội',
    lat: 21.025,
    lng: 105.853,
    floors: ['L1', 'L2'].map(label => ({
      id: crypto.randomUUID(),
      centerId: id,
      label,
      planImageUrl: null,
      width: 1000,
      height: 700,
    })),
    hours: everyDay('09:00', '22:00'),
    specialHours: [],
    updatedAt: '2027-01-04T03:00:00.000Z',
    ...fields,
  };
}

export function aCategory(nameVi, nameEn, fields = {}) {
  return {
    id: crypto.randomUUID(),
    code: nameEn.toLowerCase(),
    parentId: null,
    nameVi,
    nameEn,
    keywordsVi: [],
    keywordsEn: [],
    ...fields,
  };
}

/** The unit code begins with its floor's label: `L2-05`. */
export function aStore(name, center, unitCode, fields = {}) {
  return {
    id: crypto.randomUUID(),
    centerId: center.id,
    floorId: center.floors.find(({label}) => unitCode.startsWith(label)).id,
    unitCode,
    name,
    categoryIds: [],
    pinX: 0.5,
    pinY: 0.5,
    isService: false,
    ...fields,
  };
}

/** The server's side of the sync, over centers, categories and stores. */
export function createDirectoryFeed(initial = []) {
  const records = new Map(initial.map(record => [record.id, record]));
  const changedIds = [];
  const cursorsAsked = [];

  return {
    cursorsAsked,
    records: () => [...records.values()],

    put(record) {
      records.set(record.id, record);
      changedIds.push(record.id);
    },

    remove({id}) {
      records.delete(id);
      changedIds.push(id);
    },

    fetchDelta: async cursor => {
      cursorsAsked.push(cursor);
      const ids = [
        ...(cursor
          ? new Set(changedIds.slice(Number(cursor)))
          : records.keys()),
      ];
      const having = field =>
        ids.map(id => ({...records.get(id)})).filter(record => field in record);
      return {
        cursor: String(changedIds.length),
        whole: !cursor,
        centers: having('floors'),
        categories: having('nameVi'),
        stores: having('unitCode'),
        removedIds: ids.filter(id => !records.has(id)),
      };
    },
  };
}

/** Gives a phone's server these centers, categories and stores. */
export function serveDirectory(phone, records) {
  const feed = createDirectoryFeed(records);
  phone.client.on(directoryEndpoints.sync, ({cursor}) =>
    feed.fetchDelta(cursor),
  );
  return feed;
}
