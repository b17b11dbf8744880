import {z} from 'zod';

const PAGE_SIZE = 30;

/** Spread into the input of a list endpoint. */
export const pageInput = {
  cursor: z
    .string()
    .regex(/^[\w.-]{0,2000}$/)
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(PAGE_SIZE),
};

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodType<Page<z.output<Item>>> {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}
