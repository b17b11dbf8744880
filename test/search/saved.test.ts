import fc from 'fast-check';
import {expect, it} from 'vitest';
import {
  buildIndex,
  buildIndexInSteps,
  highlight,
  isIntact,
  locationsOf,
  restoreIndex,
  saveIndex,
  search,
} from '../../app/Search';
import {categories, centers, index, store, stores} from './mall';

const saved = saveIndex(index);
const position = fc.nat(saved.length - 1);

it('is plain text, with no control character or half of a surrogate pair', () => {
  expect(saved).not.toMatch(/[^ -\ud7ff]/);
  expect(isIntact(saved)).toBe(true);
});

it('refuses another version, and other text', () => {
  const older = saved.replace(/^sanh-index \d+/, 'sanh-index 0');
  for (const text of [older, '', '{}', `${saved} `]) {
    expect(restoreIndex(text)).toBeUndefined();
    expect(isIntact(text)).toBe(false);
  }
});

it('refuses a string cut short anywhere', () => {
  for (let length = 0; length < saved.length; length++) {
    expect(restoreIndex(saved.slice(0, length))).toBeUndefined();
  }
});

it('detects any altered stretch, and finishes searching in spite of it', () => {
  const noise = fc.string({unit: 'binary', minLength: 1, maxLength: 40});
  fc.assert(
    fc.property(fc.noBias(position), noise, (at, text) => {
      const damaged = saved.slice(0, at) + text + saved.slice(at + text.length);
      fc.pre(damaged !== saved);
      expect(isIntact(damaged)).toBe(false);
      const restored = restoreIndex(damaged);
      if (!restored) return;
      for (const query of [
        '',
        'h',
        'art',
        'giày nike',
        'statbucks',
        'l2',
        'bôk',
      ]) {
        for (const hit of search(restored, query, 50, {categoryId: 'dining'})
          .hits) {
          locationsOf(restored, hit);
          highlight(hit);
        }
      }
    }),
    {seed: 1, numRuns: 500},
  );
});

it('holds an empty directory', () => {
  const empty = buildIndex({centers: [], categories: [], stores: []});
  expect(search(empty, '', 10).hits).toEqual([]);
  expect(search(empty, 'phở bò', 10).hits).toEqual([]);
});

it('builds in many steps to the same string', () => {
  const steps = buildIndexInSteps({centers, categories, stores});
  let count = 0;
  let step = steps.next();
  for (; !step.done; step = steps.next()) count++;
  expect(count).toBeGreaterThan(50);
  expect(saveIndex(step.value)).toBe(saved);
});

it('holds more names than one character can count', () => {
  const many = Array.from({length: 60_000}, (_, at) => store(`Kiosk ${at}`));
  const large = buildIndex({centers, categories, stores: [...many, ...stores]});
  const first = query => search(large, query, 1).hits[0].name;
  expect(['kiosk 59999', 'inmart', 'l207', 'wc'].map(first)).toEqual([
    'Kiosk 59999',
    'WinMart',
    'Starbucks',
    'Nhà vệ sinh nữ',
  ]);
});
