import type {leases as en} from '../en/leases';

export const leases: typeof en = {
  errors: {},
};
