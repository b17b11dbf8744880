import type {Page, PageRequest} from '@sanh/common/api/paging';
import type {DirectoryImport} from '@sanh/common/directory/importEndpoints';
import {and, eq} from 'drizzle-orm';
import type {UserContext} from '../../../platform/context';
import {mapPage, readPage} from '../../../platform/database/paging';
import {found} from '../../../platform/errors';
import {failStalledImports} from './failStalledImports';
import {imports, type ImportRow} from './tables';

function present(row: ImportRow): DirectoryImport {
  return {...row, createdAt: row.createdAt.toISOString()};
}

export async function getImport(
  ctx: UserContext,
  {id}: {id: string},
): Promise<DirectoryImport> {
  const own = eq(imports.userId, ctx.viewer.id);
  await failStalledImports(ctx, own);
  return present(
    found(
      await ctx.db
        .select()
        .from(imports)
        .where(and(own, eq(imports.id, id))),
    ),
  );
}

export async function listImports(
  ctx: UserContext,
  request: PageRequest,
): Promise<Page<DirectoryImport>> {
  const own = eq(imports.userId, ctx.viewer.id);
  await failStalledImports(ctx, own);
  const page = await readPage(request, {
    by: [imports.id],
    select: ({after, order, limit}) =>
      ctx.db
        .select()
        .from(imports)
        .where(and(own, after))
        .orderBy(...order)
        .limit(limit),
    keyOf: row => [row.id],
  });
  return mapPage(page, present);
}
