import {
  categoryEndpoints,
  floorEndpoints,
  storeEndpoints,
} from '@sanh/common/directory/editingEndpoints';
import {
  importEndpoints,
  RUNNING_STATUSES,
} from '@sanh/common/directory/importEndpoints';
import {vi} from 'vitest';

let serial = 0;

export function addCategory(actor, fields = {}) {
  return actor.call(categoryEndpoints.create, {
    code: `kind-${++serial}`,
    nameVi: 'Cà phê',
    nameEn: 'Café',
    ...fields,
  });
}

export function addFloor({staff, center}, fields = {}) {
  return staff.call(floorEndpoints.create, {
    centerId: center.id,
    label: `L${++serial}`,
    ...fields,
  });
}

export async function addStore(mall, fields = {}) {
  return mall.staff.call(storeEndpoints.create, {
    centerId: mall.center.id,
    floorId: fields.floorId ?? (await addFloor(mall)).id,
    unitCode: `S-${++serial}`,
    name: 'Cà phê Lá Me',
    ...fields,
  });
}

/** A small directory in the import format, by file name. */
export function sampleCsvs(center = 'HN01') {
  return {
    'centers.csv': `code,name,address,lat,lng\n${center},Sen Hồng Plaza,"18 Lý Thường Kiệt, Hà Nội",21.023,105.854\n`,
    'categories.csv': [
      'code,parent_code,name_vi,name_en,keywords_vi,keywords_en',
      'cafe,dining,Cà phê,Café,cafe|bạc xỉu,coffee',
      'dining,,Ẩm thực,Dining,,',
      'toilets,,Nhà vệ sinh,Toilets,wc|nvs,restroom',
    ].join('\n'),
    'stores.csv': [
      'center,floor,unit,name,categories,is_service,pin_x,pin_y',
      `${center},L1,L1-01,Cà phê Lá Me,cafe|dining,false,0.125,0.5`,
      `${center},B1,B1-01,Nhà vệ sinh,toilets,true,0,1`,
      `${center},L1,L1-02,Đồng Hồ Hoà Bình,,false,,`,
    ].join('\n'),
  };
}

export function settledImport(actor, {id}) {
  return vi.waitUntil(
    async () => {
      const run = await actor.call(importEndpoints.get, {id});
      return !RUNNING_STATUSES.includes(run.status) && run;
    },
    {timeout: 50_000},
  );
}

/** Uploads contents by file name, and waits for the check. */
export async function checkImport(actor, files) {
  const uploads = await Promise.all(
    Object.entries(files).map(([name, content]) =>
      actor.upload('import', content, name),
    ),
  );
  const fileUrls = uploads.map(upload => upload.url);
  return settledImport(
    actor,
    await actor.call(importEndpoints.start, {fileUrls}),
  );
}

export async function runImport(actor, files) {
  const {id} = await checkImport(actor, files);
  return settledImport(actor, await actor.call(importEndpoints.confirm, {id}));
}
