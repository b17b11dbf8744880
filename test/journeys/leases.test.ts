import {readFile} from 'node:fs/promises';
import {addDays} from '@sanh/common/rules/dates';
import {formatDate} from '@sanh/common/rules/format';
import {freshCode, wrongCode} from '../support/accounts';
import * as api from '../support/leases';
import {expect, journey} from '../support/journey';
import {pagesOf} from '../support/readPdf';
import {addLease, addMall} from '../support/records';
import {fill, press, shown} from './steps/gestures';
import {
  button,
  countersignLease,
  declineLease,
  draftLease,
  editLease,
  enterSigningCode,
  openLease,
  openLeases,
  pdfPages,
  readAndConsent,
  readAndSign,
  renewLease,
  sendLease,
  signLease,
} from './steps/leases';

const signer = (server, user) => ({
  fullName: user.displayName,
  code: () => freshCode(server, user),
});

const tracked = (page, user) =>
  page.getByRole('listitem').filter({hasText: user.displayName});

async function choosePdf(page, label, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, label);
  await (await chooser).setFiles({name, buffer, mimeType: 'application/pdf'});
}

journey(
  'acceptance check 2: a lease that staff send reaches its tenant, with a notification',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const tenant = await openPhone({as: mall.tenantUser});
    await openLeases(tenant);

    const staff = await openPhone({as: mall.staff});
    await draftLease(staff, {
      tenant: mall.tenant.legalName,
      center: mall.center.name,
    });
    await expect(shown(staff, '14,424,103 VND')).toBeVisible();
    await expect(shown(tenant, 'No current leases')).toBeVisible();

    await Promise.all([
      sendLease(staff),
      expect(shown(tenant, 'A lease awaits your signature')).toBeVisible(),
    ]);
    await expect(tenant.getByRole('button', {name: 'L1-05 ·'})).toContainText(
      /01\/03\/2027 – 28\/02\/2057.*Pending signature/,
    );
  },
);

journey(
  'acceptance check 3: signing and countersigning make a lease active, with a signed copy',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const {unitCode} = await api.sentLease(server, mall);
    await api.sign(server, mall.tenantUser, await api.sentLease(server, mall));

    const tenant = await openPhone({as: mall.tenantUser});
    await openLease(tenant, unitCode);
    await press(tenant, 'Read and sign');
    await expect(pdfPages(tenant).first()).toBeVisible();
    await expect(button(tenant, 'Continue to sign')).toBeDisabled();
    await readAndSign(tenant, signer(server, mall.tenantUser));
    await press(tenant, 'Done');

    const executive = await openPhone({as: mall.executive});
    await countersignLease(executive, unitCode, signer(server, mall.executive));
    await press(executive, 'Next lease');
    await readAndSign(executive, signer(server, mall.executive));
    await press(executive, 'Done');
    await expect(shown(executive, 'Nothing to countersign')).toBeVisible();

    await expect(shown(tenant, 'Active')).toBeVisible();
    await tenant.getByRole('button', {name: 'Signed copy'}).click();
    const saving = tenant.waitForEvent('download');
    await press(tenant, 'Save or share');
    const pages = await pagesOf(await readFile(await (await saving).path()));
    expect(pages.at(-1)).toMatch(/Nguyễn Thị Đặng.*Phạm Thu Hà/);
    await expect(pdfPages(tenant)).toHaveCount(pages.length);
  },
);

journey(
  'acceptance check 4: three wrong codes block signing, and the tracker shows pending',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const {tenantUser} = mall;
    const {unitCode} = await api.sentLease(server, mall);
    const tenant = await openPhone({as: tenantUser});
    await openLease(tenant, unitCode);
    await press(tenant, 'Read and sign');
    await readAndConsent(tenant, tenantUser.displayName);
    for (const answer of [
      /2 attempts left/,
      /1 attempt left/,
      'Signing is blocked',
    ]) {
      await enterSigningCode(tenant, wrongCode(server, tenantUser));
      await expect(shown(tenant, answer)).toBeVisible();
    }
    await press(tenant, 'Go back');
    await expect(tracked(tenant, tenantUser)).toContainText(/Pending.*Blocked/);
    await expect(button(tenant, 'Read and sign')).toBeDisabled();

    const staff = await openPhone({as: mall.staff});
    await openLease(staff, unitCode);
    await press(staff, 'Unblock the signer');
    await fill(staff, {Reason: 'Checked by phone'});
    await press(staff, 'Unblock');
    await signLease(tenant, signer(server, tenantUser));
  },
);

journey(
  'acceptance check 11: at 89 days the daily job marks a lease expiring, with one reminder',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const endDate = addDays(server.today(), 89);
    const lease = await addLease(server, mall, {endDate});
    const tenant = await openPhone({as: mall.tenantUser});
    await openLease(tenant, lease.unitCode);
    await expect(shown(tenant, 'Active')).toBeVisible();

    await server.runDailyJob();
    await server.runDailyJob();
    await expect(shown(tenant, 'Expiring')).toBeVisible();
    await expect(
      tenant.getByText(`days, on ${formatDate(endDate)}`),
    ).toBeVisible();
    expect(await api.titlesFor(server, mall.tenantUser, lease)).toEqual([
      'Renewal reminder: a lease ends within 90 days',
    ]);

    const staff = await openPhone({as: mall.staff});
    await openLease(staff, lease.unitCode);
    await renewLease(staff);
    await expect(shown(staff, formatDate(addDays(endDate, 1)))).toBeVisible();
  },
);

journey(
  'a declined lease is edited, and sent again as our own PDF with an annex',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const {unitCode} = await api.sentLease(server, mall);
    const tenant = await openPhone({as: mall.tenantUser});
    await openLease(tenant, unitCode);
    await declineLease(tenant, 'The deposit is too high');

    const staff = await openPhone({as: mall.staff});
    await openLease(staff, unitCode);
    await expect(shown(staff, 'The deposit is too high')).toBeVisible();
    await editLease(staff, {Deposit: '30.000.000'});
    await choosePdf(
      staff,
      'Use our own PDF instead',
      'locked.pdf',
      await api.pdf(undefined, {userPassword: 'secret'}),
    );
    await expect(staff.getByRole('alert')).toContainText('password');
    await choosePdf(
      staff,
      'Use our own PDF instead',
      'Hợp đồng.pdf',
      await api.pdf(),
    );
    await expect(shown(staff, 'Hợp đồng.pdf')).toBeVisible();
    await choosePdf(
      staff,
      'Add an annex',
      'Sơ đồ.pdf',
      await api.pdf(['One', 'Two']),
    );
    await expect(shown(staff, 'Sơ đồ.pdf')).toBeVisible();
    await expect(shown(tenant, '45,000,000 VND')).toBeVisible();
    await sendLease(staff);

    await expect(shown(tenant, '30,000,000 VND')).toBeVisible();
    await press(tenant, 'Read and sign');
    await expect(button(tenant, 'Continue to sign')).toBeEnabled();
    await press(tenant, 'Annexes (1)');
    await tenant.getByRole('button', {name: 'Sơ đồ.pdf'}).click();
    await expect(pdfPages(tenant)).toHaveCount(2);
  },
);

journey(
  'a lease signed on paper is recorded with its scan, confirmed and terminated',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const {unitCode} = await api.draftLease(server, mall);
    const today = formatDate(server.today());
    const staff = await openPhone({as: mall.staff});
    await openLease(staff, unitCode);
    await press(staff, 'Record as signed on paper');
    await choosePdf(staff, 'Choose a PDF', 'Scan.pdf', await api.pdf());
    await expect(button(staff, 'Scan.pdf')).toBeEnabled();
    await fill(staff, {'Date signed': today});
    await press(staff, 'Send for confirmation');

    const executive = await openPhone({as: mall.executive});
    await openLease(executive, unitCode);
    for (const name of ['Check and confirm', 'Confirm', 'Confirm the lease']) {
      await press(executive, name);
    }
    await expect(shown(executive, 'The lease is confirmed')).toBeVisible();

    await press(staff, 'Terminate early');
    await fill(staff, {
      'Last day of the lease': today,
      Reason: 'Agreed by both',
    });
    await press(staff, 'Terminate the lease');
    await expect(shown(staff, `Last day: ${today}`)).toBeVisible();
    await openLeases(staff);
    await staff.getByRole('checkbox', {name: 'History'}).click();
    await expect(
      staff.getByRole('button', {name: `${unitCode} ·`}),
    ).toContainText('Terminated');
  },
);
