import {expect, it} from 'vitest';
import engine from '../../dev/bench/sanhEngine';
import {generateTables} from '../../dev/bench/search/data/generateTables';
import {seeded} from '../../dev/bench/search/data/random';
import {generateQueries} from '../../dev/bench/search/queries/generateQueries';
import {isHit} from '../../dev/bench/search/queries/labels';

it('misses at most 1% of generated queries of twenty kinds', () => {
  const random = seeded(7);
  const tables = generateTables(random, 30);
  const queries = generateQueries(tables, 50, random);
  const index = engine.load(engine.save(engine.build(tables)));

  const missed = queries
    .filter(query => !isHit(query, engine.search(index, query.query, 10)))
    .map(({query}) => query);

  expect(queries).toHaveLength(1000);
  expect(missed.length, missed.join(', ')).toBeLessThanOrEqual(10);
});
