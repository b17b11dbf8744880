import {textLimits} from '@sanh/common/rules/limits';
import {withAccents} from '@sanh/common/rules/vietnamese';
import {findMatches} from './Find/findMatches';
import {Shortlist, type Match} from './Find/Shortlist';
import type {SearchIndex} from './Format/layout';
import type {SearchFilter, SearchHit, SearchResult} from './models';
import {browse} from './Results/browse';
import {locationsOf, rowTest} from './Results/locations';

function toHit(index: SearchIndex, {row, evidence}: Match): SearchHit {
  const {words, category, unit} = evidence;
  const hit: SearchHit = {
    name: index.nameOf(row),
    row,
    words,
  };
  if (category !== undefined) hit.categoryId = index.categoryIds.at(category);
  if (unit !== undefined) hit.unitCode = index.unitCodes.at(unit);
  return hit;
}

/**
 * The best `limit` rows that pass the filter. A blank query lists them in
 * Vietnamese alphabetical order.
 */
export function search(
  index: SearchIndex,
  query: string,
  limit: number,
  filter?: SearchFilter,
): SearchResult {
  const text = query.trim().slice(0, textLimits.query);
  const passes = filter && rowTest(index, filter);
  if (!text) return {hits: browse(index, limit, passes)};

  const list = new Shortlist(limit, passes);
  findMatches(index, text, list);
  const matches = list.matches();
  const hits = matches.map(match => toHit(index, match));
  const reading = matches[0]?.evidence.reading;
  if (!reading?.correction) return {hits};
  const words = reading.terms.map(term =>
    withAccents(term.letters, term.accents),
  );
  return {hits, correction: {kind: reading.correction, text: words.join(' ')}};
}

/** The ids of the centers, besides the filter's, with a match: best first. */
export function otherCentersWithMatch(
  index: SearchIndex,
  query: string,
  filter: SearchFilter,
): string[] {
  const anywhere = {...filter, centerId: undefined, floorId: undefined};
  const centerIds = search(index, query, Infinity, anywhere)
    .hits.flatMap(hit => locationsOf(index, hit, anywhere))
    .map(location => location.centerId);
  return Array.from(new Set(centerIds)).filter(id => id !== filter.centerId);
}
