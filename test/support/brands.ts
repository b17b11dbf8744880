import {randomUUID} from 'node:crypto';
import {brandEndpoints} from '@sanh/common/brands/endpoints';
import {
  categoryEndpoints,
  floorEndpoints,
  storeEndpoints,
} from '@sanh/common/directory/editingEndpoints';
import {addLease} from './records';

/** An approved brand, "Lá Me", linked to the store on a unit that its tenant leases. */
export async function addListedBrand(server, mall, fields = {}) {
  const {staff, tenantUser, center} = mall;
  const {unitCode} = await addLease(server, mall);
  const floor = await staff.call(floorEndpoints.create, {
    centerId: center.id,
    label: 'L1',
  });
  const category = await staff.call(categoryEndpoints.create, {
    code: randomUUID(),
    nameVi: 'Quán cà phê',
    nameEn: 'Coffee shop',
  });
  const store = await staff.call(storeEndpoints.create, {
    centerId: center.id,
    floorId: floor.id,
    unitCode,
    name: 'Quầy cà phê',
  });

  const copy = {
    name: 'Lá Me',
    categoryIds: [category.id],
    description: 'Cà phê phin',
    ...fields,
  };
  const {id, revision} = await tenantUser.call(brandEndpoints.create, copy);
  await staff.call(brandEndpoints.linkStores, {id, storeIds: [store.id]});
  return {
    store,
    category,
    brand: await staff.call(brandEndpoints.approve, {id, revision}),
  };
}
