import type {ErrorCatalog} from '../api/errorCatalog';

export const directoryErrors = {
  center_in_use: [409, 'The center has leases or other records'],
  floor_in_use: [409, 'The floor has stores'],
  unit_in_use: [409, 'A store or lease names the unit'],
  category_in_use: [409, 'A store, brand or subcategory uses the category'],
  import_not_ready: [409, 'The import has not passed its check'],
} satisfies ErrorCatalog;
