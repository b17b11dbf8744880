import {expect, it} from 'vitest';
import {locationsOf, otherCentersWithMatch, search} from '../../app/Search';
import {index, namesFor} from './mall';

const unitsOf = (hit, filter = undefined) =>
  locationsOf(index, hit, filter).map(location => location.unitCode);

it('lists a blank query in Vietnamese alphabetical order', () => {
  expect(namesFor(' ', undefined, 5)).toEqual([
    '% Arabica',
    'Adidas',
    'Áo Dài Mỹ Quý',
    'Ăn Vặt Cô Ba',
    'Bánh Mì Út Lý',
  ]);
});

it.each([
  [{centerId: 'south'}, ['Nhà vệ sinh nữ', 'Starbucks']],
  [{floorId: 'west-L2'}, ['Nike']],
  [{isService: true}, ['Nhà vệ sinh nữ']],
  [{centerId: 'south', isService: false}, ['Starbucks']],
  [{categoryId: 'tea'}, ['Gong Cha']],
  [{categoryId: 'dining', centerId: 'south'}, ['Starbucks']],
  [{accepts: location => location.hasOwnHours}, ['Starbucks']],
  [{centerId: 'south', accepts: location => location.hasOwnHours}, []],
  [{centerId: 'closed down'}, []],
  [{categoryId: 'removed'}, []],
])('keeps to %o', (filter, names) => {
  expect(namesFor('', filter)).toEqual(names);
});

it('asks a filter about a store once, however many keys are typed', () => {
  let asked = 0;
  const filter = {accepts: () => ++asked < 0};
  expect(namesFor('nik', filter)).toEqual([]);
  const askedAtFirst = asked;
  expect(namesFor('nike', filter)).toEqual([]);
  expect(askedAtFirst).toBeGreaterThan(0);
  expect(asked).toBe(askedAtFirst);
  expect(namesFor('nike', {...filter, accepts: () => true})).toEqual(['Nike']);
});

it('filters before it applies the limit', () => {
  expect(namesFor('fashion', {centerId: 'west'}, 1)).toEqual(['Nike']);
});

it('gives a chain as one row that opens to its locations', () => {
  const {hits} = search(index, 'starbucks', 10);
  expect(hits).toHaveLength(1);
  expect(unitsOf(hits[0])).toEqual(['B1-02', 'L2-07', 'L2-03']);
  expect(locationsOf(index, hits[0], {centerId: 'south'})).toEqual([
    {
      name: 'Starbucks',
      centerId: 'south',
      floorId: 'south-L2',
      unitCode: 'L2-03',
      categoryIds: ['coffee'],
      isService: false,
      hasOwnHours: false,
    },
  ]);
});

it('keeps a search by unit code to the stores in that unit', () => {
  expect(unitsOf(search(index, 'l207', 10).hits[0])).toEqual(['L2-07']);
  expect(namesFor('l203', {centerId: 'north'})).toEqual([]);
});

it('points to another center rather than correct a store that is not here', () => {
  const here = {centerId: 'north', floorId: 'north-L1'};
  expect(namesFor('nike', here)).toEqual([]);
  expect(otherCentersWithMatch(index, 'nike', here)).toEqual(['west']);
  expect(
    otherCentersWithMatch(index, 'nike', {...here, isService: true}),
  ).toEqual([]);
});
