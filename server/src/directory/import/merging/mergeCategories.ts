import {isWithin, parentsOf} from '@sanh/common/directory/categoryTree';
import type {Category} from '@sanh/common/directory/models';
import {newId} from '../../../platform/database/columns';
import {publish} from '../../publish';
import {categories} from '../../tables';
import type {Entries} from '../reading/checkLines';
import type {categoryFormat} from '../reading/formats';
import type {Line} from '../reading/readLines';
import type {Merge} from './Merge';
import {saveRows} from './saveRows';

/** Far more than any real tree, and few enough to check for cycles at once. */
const MAX_CATEGORY_ROWS = 2_000;

interface Edit {
  line: Line;
  before?: Category;
  after: Category;
  parentCode?: string | null;
}

/** Answers every category by its code. */
export async function mergeCategories(
  {tx, findings, save}: Merge,
  batches: Entries<typeof categoryFormat>,
): Promise<Map<string, Category>> {
  const stored = await tx.db.select().from(categories);
  const byCode = new Map(stored.map(category => [category.code, category]));
  const isFirst = findings.onlyOnce('code');

  const edits: Edit[] = [];
  for await (const entries of batches) {
    for (const {line, value} of entries) {
      if (!isFirst(line, value.code)) continue;
      if (edits.length === MAX_CATEGORY_ROWS) {
        findings.refuseLine(line, 'too_many', 'code', MAX_CATEGORY_ROWS);
        return byCode;
      }
      const {parentCode, ...fields} = value;
      const before = byCode.get(value.code);
      const after = {
        ...(before ?? {
          id: newId(),
          parentId: null,
          keywordsVi: [],
          keywordsEn: [],
        }),
        ...fields,
      };
      byCode.set(after.code, after);
      edits.push({line, before, after, parentCode});
    }
  }

  // Only now, because a parent may be listed below its child.
  for (const {line, after, parentCode} of edits) {
    if (parentCode === undefined) continue;
    after.parentId = parentCode && (byCode.get(parentCode)?.id ?? null);
    if (parentCode && !after.parentId) {
      findings.refuseLine(line, 'unknown_category', 'parentCode', parentCode);
    }
  }

  const parentOf = parentsOf(byCode.values());
  const changed: Category[] = [];
  for (const {line, before, after} of edits) {
    if (isWithin(after.parentId, after.id, parentOf)) {
      findings.refuseLine(line, 'category_cycle', 'parentCode');
    } else if (
      findings.compare('categories', before, after, row => [
        row.code,
        row.nameVi,
      ])
    ) {
      changed.push(after);
    }
  }
  await save(async () => {
    await saveRows(tx, categories, changed);
    await publish(tx, 'category', changed);
  });
  return byCode;
}
