import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {screen} from '@testing-library/react-native';
import {press} from './gestures';
import {createPhone} from './phone';

export function aLease(fields = {}) {
  return {
    id: crypto.randomUUID(),
    number: '0042/2027/HĐT',
    tenantId: crypto.randomUUID(),
    tenantName: 'Công ty TNHH Lá Me',
    centerId: crypto.randomUUID(),
    centerName: 'Sen Hồng Plaza',
    unitCode: 'L1-05',
    startDate: '2027-01-01',
    endDate: '2028-12-31',
    terminatedOn: null,
    areaM2: 50,
    baseRentPerM2: 200_000,
    serviceChargePerM2: 40_000,
    depositVnd: 30_000_000,
    monthlyRent: 10_000_000,
    monthlyServiceCharge: 2_000_000,
    clauses: '',
    status: 'active',
    version: 1,
    awaitsMe: false,
    renews: null,
    renewal: null,
    attachments: null,
    rounds: [],
    documents: [],
    signatures: [],
    ...fields,
  };
}

export const button = name => screen.getByRole('button', {name});

/** Launches the app as the user, and opens the one lease that the server has. */
export async function openLease(user, lease) {
  const phone = createPhone();
  phone.client.on(leaseEndpoints.list, {items: [lease], nextCursor: null});
  phone.client.on(leaseEndpoints.get, lease);
  await phone.launchAs(user);
  await press(/^Leases, tab/);
  await press(/L1-05/);
  return phone;
}
