import type {FileKind} from '@sanh/common/files/endpoints';
import {isNull} from 'drizzle-orm';
import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {bytes, instant, primaryId} from '../database/columns';

export type FileOwnerType = 'floor' | 'lease' | 'request' | 'message' | 'brand';

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    kind: text().$type<FileKind>().notNull(),
    name: text().notNull(),
    mimeType: text().notNull(),
    size: integer().notNull(),
    sha256: text().notNull(),
    width: integer(),
    height: integer(),
    uploaderId: uuid(),
    /** Null until a record names the file. */
    ownerType: text().$type<FileOwnerType>(),
    ownerId: uuid(),
    createdAt: instant().notNull(),
    sealedContent: bytes().notNull(),
  },
  table => [index().on(table.createdAt).where(isNull(table.ownerId))],
);
