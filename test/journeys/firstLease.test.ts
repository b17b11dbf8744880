import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {devSettings} from '../../dev/devWorld';
import {freshCode} from '../support/accounts';
import {expect, journey} from '../support/journey';
import {
  acceptInvitation,
  addTenant,
  inviteUser,
  setOperatorDetails,
} from './steps/accounts';
import {addCenter} from './steps/directory';
import {shown} from './steps/gestures';
import {
  countersignLease,
  declineLease,
  draftLease,
  editLease,
  openLease,
  renewLease,
  sendLease,
  signLease,
} from './steps/leases';

const center = 'Sen Hồng Plaza';
const tenant = 'Công ty TNHH Lá Me';

journey(
  'an operator goes from an empty database to a signed and renewed lease',
  async ({server, openPhone}) => {
    async function join(email, fullName) {
      const page = await openPhone();
      const login = await acceptInvitation(page, server, email);
      return [page, {fullName, code: () => freshCode(server, login)}];
    }

    const {DATABASE_URL, SMTP_URL} = server.ctx.settings;
    await promisify(execFile)(
      'npm',
      ['run', 'executive', '--', 'ha@sanh.example', 'Phạm Thu Hà'],
      {env: {...process.env, ...devSettings, DATABASE_URL, SMTP_URL}},
    );
    const [executive, executiveSigner] = await join(
      'ha@sanh.example',
      'Phạm Thu Hà',
    );
    await setOperatorDetails(executive, {
      legalName: 'Công ty Cổ phần Sen Hồng',
    });
    await inviteUser(executive, {
      name: 'Lê Minh Quân',
      email: 'quan@sanh.example',
      role: 'Staff',
    });

    const [staff] = await join('quan@sanh.example');
    await addCenter(staff, {name: center});
    await addTenant(staff, {legalName: tenant, centers: [center]});
    await inviteUser(staff, {
      name: 'Nguyễn Thị Đặng',
      email: 'dang@sanh.example',
      role: 'Tenant',
      tenant,
    });
    const [lessee, tenantSigner] = await join(
      'dang@sanh.example',
      'Nguyễn Thị Đặng',
    );

    await draftLease(staff, {tenant, center});
    await sendLease(staff);
    await openLease(lessee, 'L1-05');
    await declineLease(lessee, 'Giá thuê chưa đúng thoả thuận');

    await expect(
      shown(staff, /Giá thuê chưa đúng thoả thuận/).first(),
    ).toBeVisible();
    await editLease(staff, {'Base rent per m²': '400.000'});
    await sendLease(staff);
    await signLease(lessee, tenantSigner);
    await countersignLease(executive, 'L1-05', executiveSigner);

    await expect(shown(staff, 'Active')).toBeVisible();
    await expect(shown(staff, 'Signed copy')).toBeVisible();
    await renewLease(staff);
    await expect(shown(staff, /01\/03\/2057/)).toBeVisible();
    await expect(shown(staff, '12,820,000 VND')).toBeVisible();
  },
);
