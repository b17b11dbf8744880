import type {brands as en} from '../en/brands';

export const brands: typeof en = {
  errors: {
    brand_changed: 'Thương hiệu này vừa được thay đổi. Vui lòng xem lại.',
    promotion_over: 'Ngày kết thúc của chương trình đã qua.',
  },
};
