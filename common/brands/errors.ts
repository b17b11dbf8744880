import type {ErrorCatalog} from '../api/errorCatalog';

export const brandErrors = {
  brand_changed: [409, 'This brand changed; reload'],
  promotion_over: [409, 'The promotion ends in the past'],
} satisfies ErrorCatalog;
