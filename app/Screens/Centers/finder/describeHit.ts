import type {GlyphName} from '../../../Components/display/Glyph';
import {locationsOf, type SearchHit, type Span} from '../../../Search';
import type {Guide} from '../../../Services/Directory/guide';
import {categoryIcon} from '../parts/categoryIcon';
import {dotted, type Status, type Wording} from '../parts/useWording';
import type {Filters} from './useFilters';

export interface HitDescription {
  icon: GlyphName;
  /** Where in its center it is, and its category. */
  facts: string;
  /** The unit code or category in `facts`, if that is what matched. */
  matchedFacts: Span[];
  /** Empty when the filter already says which center. */
  center: string;
  status?: Status;
}

function spansOf(text: string, part?: string): Span[] {
  const start = part ? text.lastIndexOf(part) : -1;
  return part && start >= 0 ? [{start, end: start + part.length}] : [];
}

function describeHit(
  hit: SearchHit,
  guide: Guide,
  filters: Filters,
  wording: Wording,
): HitDescription | undefined {
  const locations = locationsOf(guide.index, hit, filters.forSearch);
  if (locations.length === 0) return undefined;
  const first = locations.reduce((a, b) => (guide.byCenter(a, b) > 0 ? b : a));
  const centerCount = new Set(locations.map(({centerId}) => centerId)).size;
  const single = locations.length === 1;
  const categoryId = hit.categoryId ?? first.categoryIds[0];
  const category = wording.category(categoryId);
  const distance = wording.distanceTo(first.centerId);
  const facts = dotted(
    centerCount === 1 && wording.floorsOf(locations),
    single ? first.unitCode : hit.unitCode,
    category,
  );
  const namesCenter = !filters.centerId && (centerCount === 1 || !!distance);

  return {
    icon: categoryIcon(guide, first.categoryIds[0]),
    facts,
    matchedFacts: spansOf(facts, hit.unitCode ?? (hit.categoryId && category)),
    center: namesCenter
      ? dotted(distance, guide.center(first.centerId)?.name)
      : '',
    status: single
      ? wording.status(guide.openStateOf(first))
      : wording.chain(locations.length, centerCount),
  };
}

/** Most rows outlast a keystroke, so each is described only once. */
export function createDescriber(
  guide: Guide,
  filters: Filters,
  wording: Wording,
): (hit: SearchHit) => HitDescription | undefined {
  const known: Record<string, HitDescription | undefined> = {};
  return hit =>
    (known[`${hit.row} ${hit.categoryId} ${hit.unitCode}`] ??= describeHit(
      hit,
      guide,
      filters,
      wording,
    ));
}
