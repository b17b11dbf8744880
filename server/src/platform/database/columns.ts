import {sql, type Column, type SQL, type SQLWrapper} from 'drizzle-orm';
import {bigint, customType, timestamp, uuid} from 'drizzle-orm/pg-core';
import {v7} from 'uuid';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from its builders' exact types. */

/** Ids grow with time, which keeps their indexes compact. */
export const newId = (): string => v7();

export const primaryId = () => uuid().primaryKey().$defaultFn(newId);

export const idList = () => uuid().array().notNull().default([]);

/** Has no default, because time comes from the context's clock. */
export const instant = () => timestamp({withTimezone: true, precision: 3});

export const vnd = (name = '') => bigint(name, {mode: 'number'});

export const bytes = customType<{data: Buffer}>({dataType: () => 'bytea'});

/** Like `inArray`, but one parameter however long the list is. */
export function isAnyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Finds the few ids first, where `in` may scan the whole table for them. */
export function isAmong(column: Column, ids: SQLWrapper): SQL {
  return sql`${column} = any(array(${ids}))`;
}

/** Like `arrayOverlaps`, which throws for an empty list. */
export function holdsAnyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} && ${sql.param(values)}`;
}
