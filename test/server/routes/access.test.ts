import {expect, test} from 'vitest';
import {serverForFile} from '../../support/testServer';
import {OK} from './table/access';
import {
  createScene,
  endpoints,
  routeSettings,
  routeTable,
  send,
} from './table/routeTable';

const server = await serverForFile(routeSettings);

const INSIDERS = ['system', 'tenant', 'staff', 'executive'];
const TENANT_TABLES = [
  'users',
  'leases',
  'invoices',
  'payments',
  'requests',
  'threads',
  'brands',
];

async function privateValuesOf(tenant) {
  const owned = TENANT_TABLES.map(
    table => `select id from ${table} where tenant_id = $1`,
  ).join(' union ');
  const {rows} = await server.ctx.pool.query(
    `${owned} union select id from files where owner_id in (${owned})`,
    [tenant.id],
  );
  return [tenant.id, `"${tenant.taxCode}"`, ...rows.map(row => row.id)];
}

test('the table has every route, and no other', () => {
  expect(Object.keys(routeTable).sort()).toEqual(Object.keys(endpoints).sort());
});

test.each(Object.keys(routeTable))(
  '%s admits only its own, and tells others nothing private',
  async route => {
    const {mall, callers, prepare} = await createScene(server);
    const [expected] = routeTable[route];
    const offLimits = await prepare(route);
    const answered = {};

    for (const [name, caller] of Object.entries(callers)) {
      const input =
        expected[name] === OK
          ? await prepare(route, caller)
          : {...offLimits, sender: caller, file: undefined};
      const response = await send(caller, route, input);
      const body = await response.text();
      answered[name] = response.ok ? OK : response.status;

      // A public route answers whoever proves to be the user.
      if (INSIDERS.includes(name) || expected.signedOut === OK) {
        expect(body, name).not.toMatch(/^\{"items":\[\]/);
      } else {
        const leaked = (await privateValuesOf(mall.tenant)).filter(value =>
          body.includes(value),
        );
        expect(leaked, name).toEqual([]);
      }
    }
    expect(answered).toEqual(expected);
  },
);
