import fc from 'fast-check';
import {expect, it} from 'vitest';
import {
  applyDelta,
  buildIndex,
  highlight,
  locationsOf,
  restoreIndex,
  saveIndex,
  search,
} from '../../app/Search';
import {categories, centers, store, stores} from './mall';

const WORDS = [
  ...stores.map(({name}) => name),
  ...categories.map(({nameVi}) => nameVi),
].flatMap(name => name.split(' '));
const word = fc.oneof(
  {arbitrary: fc.constantFrom(...WORDS), weight: 6},
  fc.stringMatching(/^[a-z0-9]{1,7}$/),
  fc.string({unit: 'grapheme', minLength: 1, maxLength: 4}),
);
const words = maxLength =>
  fc.array(word, {minLength: 1, maxLength}).map(all => all.join(' '));
const idOf = records => fc.constantFrom(...records.map(({id}) => id));

const anyStore = fc
  .tuple(
    words(4),
    idOf(categories),
    idOf(centers),
    fc.constantFrom('B1-01', 'L1-01', 'L2-14'),
    fc.nat(60),
  )
  .map(([name, categoryId, centerId, unit, id]) =>
    store(name, categoryId, centerId, unit, {id: `s${id}`}),
  );
const anyStores = fc.uniqueArray(anyStore, {
  selector: ({id}) => id,
  minLength: 10,
  maxLength: 40,
});
const anyQueries = fc.array(
  fc
    .tuple(words(2), fc.nat(1), fc.nat(12), fc.constantFrom('', '', 's', 'k'))
    .map(([text, from, to, slip]) => text.slice(from, to) + slip),
  {minLength: 30, maxLength: 30},
);

const indexOf = all => buildIndex({centers, categories, stores: all});
const holds = (...args) =>
  fc.assert(fc.property(...args), {seed: 3, numRuns: 60});

function answers(index, queries) {
  return ['', 'l101', ...queries].map(query => {
    const result = search(index, query, 20);
    return {
      ...result,
      locations: result.hits.map(hit => locationsOf(index, hit)),
    };
  });
}

it('answers after a restore as a fresh index does', () => {
  holds(anyStores, anyQueries, (all, queries) => {
    const restored = restoreIndex(
      Buffer.from(saveIndex(indexOf(all))).toString(),
    );
    expect(answers(restored, queries)).toEqual(answers(indexOf(all), queries));
  });
});

it('answers after a delta as a fresh index does', () => {
  holds(anyStores, anyStores, anyQueries, (before, changed, queries) => {
    const untouched = before.filter(
      old => !changed.some(({id}) => id === old.id),
    );
    const renamed = {...categories[1], nameVi: 'Guốc Mộc', parentId: 'other'};
    const synced = applyDelta(
      {centers, categories, stores: before},
      {
        whole: false,
        centers: [centers[0]],
        categories: [renamed],
        stores: changed,
        removedIds: untouched.slice(0, 3).map(({id}) => id),
      },
    );
    const fresh = buildIndex({
      centers,
      categories: categories.with(1, renamed),
      stores: [...changed, ...untouched.slice(3)].reverse(),
    });
    const asked = ['guoc', ...queries];
    expect(answers(buildIndex(synced), asked)).toEqual(answers(fresh, asked));
  });
});

it('keeps nothing of the old directory after a whole one', () => {
  const next = {centers: [centers[1]], categories: [], stores: [stores[0]]};
  expect(
    applyDelta(
      {centers, categories, stores},
      {...next, whole: true, removedIds: []},
    ),
  ).toEqual(next);
});

it('finds a name by any three or more consecutive letters', () => {
  holds(anyStores, all => {
    const index = indexOf(all);
    for (const {name} of all.slice(0, 3)) {
      const characters = [...name];
      for (let start = 0; start < characters.length; start++) {
        for (let end = start + 3; end <= characters.length; end++) {
          const piece = characters.slice(start, end).join('');
          if ((piece.match(/\p{L}/gu) ?? []).length < 3) continue;
          const found = search(index, piece, Infinity).hits.map(
            hit => hit.name,
          );
          expect(found, piece).toContain(name);
        }
      }
    }
  });
});

it('puts a name typed in full first', () => {
  holds(anyStores, all => {
    const index = indexOf(all);
    for (const {name} of all.filter(each => /^\w.*\w$/.test(each.name))) {
      expect(search(index, name, 1).hits[0].name).toBe(name);
    }
  });
});

it('gives the start of the same list whatever the limit', () => {
  holds(
    anyStores,
    anyQueries,
    fc.integer({min: 1, max: 5}),
    (all, queries, limit) => {
      const index = indexOf(all);
      for (const query of queries) {
        expect(search(index, query, limit).hits, query).toEqual(
          search(index, query, Infinity).hits.slice(0, limit),
        );
      }
    },
  );
});

it('gives under a filter those rows of the whole list that pass it', () => {
  holds(anyStores, anyQueries, idOf(centers), (all, queries, centerId) => {
    const index = indexOf(all);
    for (const query of queries) {
      const passing = search(index, query, Infinity).hits.filter(
        hit => locationsOf(index, hit, {centerId}).length > 0,
      );
      expect(search(index, query, 3, {centerId}).hits, query).toEqual(
        passing.slice(0, 3),
      );
    }
  });
});

it('marks some of every name that matched, in order and within the name', () => {
  holds(anyStores, anyQueries, (all, queries) => {
    const index = indexOf(all);
    for (const hit of queries.flatMap(query => search(index, query, 5).hits)) {
      const edges = highlight(hit).flatMap(({start, end}) => [start, end]);
      expect(edges.length > 0).toBe(hit.words.length > 0);
      expect(edges).toEqual([...new Set(edges)].sort((a, b) => a - b));
      expect(Math.max(...edges)).toBeLessThanOrEqual(hit.name.length);
    }
  });
});
