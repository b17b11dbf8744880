import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {screen} from '@testing-library/react-native';
import {press, type} from '../support/gestures';
import {aUser} from '../support/phone';
import {aLease, openLease} from '../support/leases';

const draft = aLease({
  status: 'draft',
  attachments: {contract: null, annexes: []},
});

let client;
beforeEach(async () => {
  ({client} = await openLease(
    aUser('staff', {centerIds: [draft.centerId]}),
    draft,
  ));
  client.on(leaseEndpoints.update, draft);
  await press('Edit');
});

test("a stale version asks for a reload, which keeps both people's changes", async () => {
  await type('Deposit', '1.250.000');
  client.switches.conflict = true;
  client.on(leaseEndpoints.get, {...draft, version: 2, areaM2: 85.5});
  await press('Save draft');
  expect(screen.getByText('This contract changed; reload')).toBeOnTheScreen();

  client.switches.conflict = false;
  await press('Reload');
  await press('Save draft');
  expect(client.inputsOf(leaseEndpoints.update)).toMatchObject([
    {version: 1, depositVnd: 1_250_000, areaM2: 50},
    {version: 2, depositVnd: 1_250_000, areaM2: 85.5},
  ]);
});

test.each([
  ['Area', '1.250', /thousands or a decimal/],
  ['End date', '31/12/2026', /cannot be before the start/],
  ['Start date', '30/02/2027', /Enter a date/],
  ['Deposit', '1.25', /whole amount/],
])('%s typed as %s is refused, and kept', async (label, text, message) => {
  await type(label, text);
  await press('Save draft');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect(client.inputsOf(leaseEndpoints.update)).toEqual([]);
});
