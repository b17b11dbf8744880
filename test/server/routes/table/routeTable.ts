import {wireRequest} from '@sanh/common/api/request';
import {allRoutes} from '@sanh/server/areas';
import {addUser} from '../../../support/actors';
import {centralSystem} from '../../../support/fees';
import {addMall} from '../../../support/records';
import {callsTo} from '../../../support/testServer';
import {OK} from './access';
import {accountRoutes} from './accountRoutes';
import {directoryRoutes} from './directoryRoutes';
import {feeRoutes} from './feeRoutes';
import {leaseRoutes} from './leaseRoutes';
import {tenantRoutes} from './tenantRoutes';

/**
 * For every route: what each caller gets, and how to prepare an input with
 * which it succeeds. An input's `file` is uploaded, and its `sender` stands in
 * for the caller.
 */
export const routeTable = {
  ...accountRoutes,
  ...directoryRoutes,
  ...leaseRoutes,
  ...feeRoutes,
  ...tenantRoutes,
};

export const routeSettings = {PAYMENT_PAGE_URL: 'https://finance.example/pay'};

export const endpoints = Object.fromEntries(
  allRoutes.map(({endpoint}) => [
    `${endpoint.method} ${endpoint.path}`,
    endpoint,
  ]),
);

export function usualCaller(route) {
  const [access] = routeTable[route];
  return ['signedOut', 'system', 'staff', 'tenant', 'executive'].find(
    caller => access[caller] === OK,
  );
}

/** Gives the raw response. */
export function send(caller, route, {sender = caller, file, ...input}) {
  const {method} = endpoints[route];
  const {path, body} = wireRequest(endpoints[route], input);
  if (!file) {
    return sender.send(path, {
      method,
      body,
      headers: {'content-type': 'application/json'},
    });
  }
  const form = new FormData();
  form.append('file', new Blob([file]), 'upload');
  return sender.send(path, {method, body: form});
}

/** A new mall, every kind of caller, and the means to prepare a route's input there. */
export async function createScene(server) {
  const [mall, other] = [await addMall(server), await addMall(server)];
  const callers = {
    signedOut: server,
    system: centralSystem(server),
    stakeholder: mall.stakeholder,
    otherTenant: other.tenantUser,
    otherStaff: other.staff,
    staffWithoutCenters: await addUser(server, 'staff'),
    tenant: mall.tenantUser,
    staff: mall.staff,
    executive: mall.executive,
  };
  const usual = route => callers[usualCaller(route)];
  const ask = (caller, route, input) => caller.call(endpoints[route], input);
  const prepare = (route, caller = usual(route)) =>
    routeTable[route][1]({...mall, server, caller, ask, make});
  const make = async (route, caller = usual(route)) =>
    ask(caller, route, await prepare(route, caller));
  return {mall, callers, prepare};
}

/** One successful call, ready for the server benchmark to time. */
export async function prepareCall(deployment, route) {
  const {callers, prepare} = await createScene({
    ...deployment,
    ...callsTo(deployment.url, () => ({})),
  });
  const input = await prepare(route);
  const caller = callers[usualCaller(route)];
  await (input.sender ?? caller).session?.();
  return () => send(caller, route, input);
}
