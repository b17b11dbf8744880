import type {Page, PageRequest} from '@sanh/common/api/paging';
import {and, asc, desc, sql, type Column, type SQL} from 'drizzle-orm';
import {fieldError} from '../errors';
import {isBadValue} from './sqlErrors';

/** The rows that a query is to read. */
export interface Window {
  after: SQL;
  order: SQL[];
  limit: number;
}

export function narrow(
  window: Window,
  ...filters: (SQL | undefined)[]
): Window {
  return {...window, after: sql`${and(window.after, ...filters)}`};
}

/** Lets a list's query read one record. */
export function only(record: SQL): Window {
  return {after: record, order: [], limit: 1};
}

interface Paging<Row> {
  /** The sort key, ending in a unique column. None of them may be null. */
  by: Column[];
  /** Without this, the greatest key, and so the newest row, comes first. */
  ascending?: boolean;
  /** Runs the query with the window's condition, order and limit. */
  select: (window: Window) => PromiseLike<Row[]>;
  /** A row's values for `by`. */
  keyOf: (row: Row) => (string | number | Date)[];
}

function cursorOf(key: (string | number | Date)[]): string {
  return key
    .map(value => (value instanceof Date ? value.toISOString() : String(value)))
    .map(text => Buffer.from(text).toString('base64url'))
    .join('.');
}

function afterCursor(cursor: string, by: Column[], ascending: boolean): SQL {
  const key = cursor
    .split('.')
    .map(part => Buffer.from(part, 'base64url').toString());
  if (key.length !== by.length) throw fieldError('cursor', 'invalid');
  return ascending ? sql`${by} > ${key}` : sql`${by} < ${key}`;
}

/** Keyset paging: a late page costs what the first does. */
export async function readPage<Row>(
  {cursor, limit}: PageRequest,
  {by, ascending = false, select, keyOf}: Paging<Row>,
): Promise<Page<Row>> {
  try {
    const rows = await select({
      after: cursor ? afterCursor(cursor, by, ascending) : sql`true`,
      order: by.map(column => (ascending ? asc(column) : desc(column))),
      limit: limit + 1,
    });
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return {
      items: rows.slice(0, limit),
      nextCursor: last ? cursorOf(keyOf(last)) : null,
    };
  } catch (error) {
    throw cursor && isBadValue(error) ? fieldError('cursor', 'invalid') : error;
  }
}

export function mapPage<Row, Item>(
  page: Page<Row>,
  present: (row: Row) => Item,
): Page<Item> {
  return {...page, items: page.items.map(present)};
}
