import {z} from 'zod';
import * as field from '../api/fields';
import {asProblem} from '../api/problems';
import {fileUrl} from '../files/endpoints';
import {textLimits} from '../rules/limits';
import {LIST_SEPARATOR, splitList} from './cells';
import {specialHoursInput, weeklyHoursInput} from './hours';

export const MAX_STORE_CATEGORIES = 20;
export const MAX_FLOORS = 200;

export const centerInput = z.object({
  code: field.line(textLimits.code).toUpperCase(),
  name: field.name,
  address: field.line(textLimits.address),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  hours: weeklyHoursInput.optional(),
  specialHours: specialHoursInput.optional(),
});

export const floorInput = z.object({
  label: field.line(textLimits.code),
  planImageUrl: fileUrl.nullish(),
});

const keywords = z
  .array(field.name)
  .max(100)
  .overwrite(words => Array.from(new Set(words)));

/** Keywords as one text, from a form or a file. */
export const typedKeywords = z.string().transform(splitList).pipe(keywords);

export const categoryInput = z.object({
  code: field
    .line(textLimits.code)
    .toLowerCase()
    .refine(code => !LIST_SEPARATOR.test(code), asProblem('invalid')),
  parentId: field.id.nullish(),
  nameVi: field.name,
  nameEn: field.name,
  keywordsVi: keywords.optional(),
  keywordsEn: keywords.optional(),
});

/** From the plan's left or top edge, as a fraction of its width or height. */
export const pinOffset = z.number().min(0).max(1);

export const storeInput = z.object({
  floorId: field.id,
  unitCode: field.unitCode,
  name: field.name,
  categoryIds: field.ids(MAX_STORE_CATEGORIES).optional(),
  isService: z.boolean().optional(),
  pinX: pinOffset.nullish(),
  pinY: pinOffset.nullish(),
  tenantId: field.id.nullish(),
});
