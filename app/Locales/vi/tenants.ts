import type {tenants as en} from '../en/tenants';

export const tenants: typeof en = {};
