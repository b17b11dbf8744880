import {alphabetKey, compareVietnamese} from '@sanh/common/rules/vietnamese';
import {sortByKey} from '../Build/sortByKey';
import {finish} from '../Build/steps';
import type {SearchIndex} from '../Format/layout';
import type {SearchHit} from '../models';
import type {RowTest} from './locations';

function inAlphabeticalOrder(
  {nameOf}: SearchIndex,
  rows: readonly number[],
): SearchHit[] {
  const keyed = rows.map(row => ({row, key: alphabetKey(nameOf(row))}));
  return finish(
    sortByKey(keyed, (a, b) => compareVietnamese(nameOf(a.row), nameOf(b.row))),
  ).map(({row}) => ({name: nameOf(row), row, words: []}));
}

/** Sorts the rows that pass one initial at a time, until there are enough. */
export function browse(
  index: SearchIndex,
  limit: number,
  passes?: RowTest,
): SearchHit[] {
  const {rowsByInitial} = index;
  let hits: SearchHit[] = [];
  for (let at = 0; at < rowsByInitial.length && hits.length < limit; at++) {
    const rows = rowsByInitial.at(at).filter(row => !passes || passes(row));
    hits = hits.concat(inAlphabeticalOrder(index, rows));
  }
  return hits.slice(0, limit);
}
