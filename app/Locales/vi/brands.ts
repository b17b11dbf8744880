import type {brands as en} from '../en/brands';

export const brands: typeof en = {
  errors: {},
};
