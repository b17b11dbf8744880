import {addDays} from '@sanh/common/rules/dates';
import {operator, tenants} from '@sanh/server/accounts/tables';
import {centers} from '@sanh/server/directory/tables';
import {ensureUnit} from '@sanh/server/directory/units/ensureUnit';
import {leases} from '@sanh/server/leases/tables';
import sharp from 'sharp';
import {addUser} from './actors';

let serial = 0;

async function insert(server, table, values) {
  const [row] = await server.ctx.db.insert(table).values(values).returning();
  return row;
}

function legalEntity(legalName) {
  return {
    legalName,
    taxCode: `01${String(++serial).padStart(8, '0')}`,
    address: '12 Tràng Thi, Hà Nội',
    representative: 'Trần Văn Bình',
    representativeTitle: 'Giám đốc',
  };
}

export function addCenter(server, fields = {}) {
  return insert(server, centers, {
    code: `T${++serial}`,
    name: `Sen Hồng Plaza ${serial}`,
    address: '1 Bà Triệu, Hà Nội',
    lat: 21.02,
    lng: 105.85,
    updatedAt: server.clock.now(),
    ...fields,
  });
}

export function addTenant(server, fields = {}) {
  return insert(server, tenants, {
    ...legalEntity(`Công ty TNHH Lá Me ${++serial}`),
    createdAt: server.clock.now(),
    ...fields,
  });
}

/** An active lease on a new unit, written straight to its table. */
export async function addLease(server, {center, tenant}, fields = {}) {
  const unitCode = fields.unitCode ?? `L1-${++serial}`;
  await ensureUnit(server.ctx, center.id, unitCode);
  return insert(server, leases, {
    tenantId: tenant.id,
    centerId: center.id,
    unitCode,
    startDate: addDays(server.today(), -100),
    endDate: addDays(server.today(), 600),
    areaHundredths: 5000,
    baseRentPerM2: 200_000,
    serviceChargePerM2: 40_000,
    depositVnd: 30_000_000,
    clauses: '',
    status: 'active',
    createdAt: server.clock.now(),
    ...fields,
  });
}

/** A center, a tenant in it and a user in each role. Two malls share no scope. */
export async function addMall(server) {
  await server.ctx.db
    .insert(operator)
    .values(legalEntity('Công ty Cổ phần Sen Hồng'))
    .onConflictDoNothing();
  const center = await addCenter(server);
  const centerIds = [center.id];
  const tenant = await addTenant(server, {centerIds});
  return {
    center,
    tenant,
    tenantUser: await addUser(server, 'tenant', {tenantId: tenant.id}),
    staff: await addUser(server, 'staff', {
      centerIds,
      displayName: 'Lê Minh Quân',
    }),
    executive: await addUser(server, 'executive', {displayName: 'Phạm Thu Hà'}),
    stakeholder: await addUser(server, 'stakeholder', {
      centerIds,
      displayName: 'Võ Hoài Nam',
    }),
  };
}

export function jpeg(width = 640, height = 480) {
  return sharp({create: {width, height, channels: 3, background: '#7a9e7e'}})
    .jpeg()
    .toBuffer();
}
