const OK = 'ok';

/** What each caller gets. Outsiders belong to another tenant and center than the record. */
function access({
  stakeholder = 403,
  tenant = 403,
  staff = 403,
  executive = 403,
  outsiders = OK,
}) {
  const outside = insider => (insider === OK ? outsiders : insider);
  return {
    signedOut: 401,
    system: 401,
    stakeholder,
    otherTenant: outside(tenant),
    otherStaff: outside(staff),
    staffWithoutCenters: outside(staff),
    tenant,
    staff,
    executive,
  };
}

const all = status =>
  Object.fromEntries(Object.keys(access({})).map(caller => [caller, status]));
const managers = {staff: OK, executive: OK};

export {OK};
export const anyone = all(OK);
export const systems = {...all(401), system: OK};
export const signedIn = access({...managers, tenant: OK, stakeholder: OK});
export const parties = access({...managers, tenant: OK});
export const management = access(managers);
export const executives = access({executive: OK});
export const ownParties = access({...managers, tenant: OK, outsiders: 404});
export const ownManagement = access({...managers, outsiders: 404});
export const ownTenant = access({tenant: OK, outsiders: 404});
export const ownSigners = access({tenant: OK, executive: OK, outsiders: 404});
export const ownCenter = {...ownParties, stakeholder: OK};
