import {z} from 'zod';

/** Weekday 0 is Sunday. A close at or before the open is on the next day. */
export const weeklyHours = z.object({
  weekday: z.int().min(0).max(6),
  open: z.iso.time({precision: -1}),
  close: z.iso.time({precision: -1}),
});
export type WeeklyHours = z.infer<typeof weeklyHours>;

/** A special day without times is closed. */
export const specialHours = z.object({
  date: z.iso.date(),
  open: weeklyHours.shape.open.optional(),
  close: weeklyHours.shape.close.optional(),
  note: z.string(),
});
export type SpecialHours = z.infer<typeof specialHours>;

export const floor = z.object({
  id: z.uuid(),
  centerId: z.uuid(),
  label: z.string(),
  planImageUrl: z.string().nullable(),
  width: z.int(),
  height: z.int(),
});
export type Floor = z.infer<typeof floor>;

export const center = z.object({
  id: z.uuid(),
  code: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  floors: z.array(floor).describe('From the lowest to the highest.'),
  hours: z.array(weeklyHours),
  specialHours: z.array(specialHours),
  updatedAt: z.iso.datetime(),
});
export type Center = z.infer<typeof center>;

export const category = z.object({
  id: z.uuid(),
  code: z.string(),
  parentId: z.uuid().nullable(),
  nameVi: z.string(),
  nameEn: z.string(),
  keywordsVi: z.array(z.string()),
  keywordsEn: z.array(z.string()),
});
export type Category = z.infer<typeof category>;

/** The public listing: an approved brand supplies the name and categories. */
export const store = z.object({
  id: z.uuid(),
  centerId: z.uuid(),
  floorId: z.uuid(),
  unitCode: z.string(),
  name: z.string(),
  categoryIds: z.array(z.uuid()),
  pinX: z.number().nullable(),
  pinY: z.number().nullable(),
  isService: z.boolean(),
  tenantId: z.uuid().optional(),
  brandId: z.uuid().optional(),
  logoUrl: z.string().optional(),
  description: z.string().optional(),
  hours: z.array(weeklyHours).optional(),
});
export type Store = z.infer<typeof store>;

export const directoryDelta = z.object({
  cursor: z.string(),
  whole: z.boolean().describe('True when this replaces all that is cached.'),
  centers: z.array(center),
  categories: z.array(category),
  stores: z.array(store),
  removedIds: z.array(z.uuid()),
});
export type DirectoryDelta = z.infer<typeof directoryDelta>;

export const unit = z.object({
  centerId: z.uuid(),
  code: z.string(),
  storeId: z.uuid().nullable(),
});
export type Unit = z.infer<typeof unit>;
