import type {search as en} from '../en/search';

export const search: typeof en = {
  center: 'Trung tâm',
  centers: 'Trung tâm',
  categories: 'Ngành hàng',
};
