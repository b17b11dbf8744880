import fc from 'fast-check';
import {expect, test} from 'vitest';
import {arrangePins} from '../../app/Components/floorPlan/arrangePins';
import {
  aim,
  panBy,
  spotAt,
  stageFor,
  zoomBy,
} from '../../app/Components/floorPlan/geometry';

const stage = stageFor({width: 360, height: 500}, {width: 1600, height: 1200});
const whole = aim(stage, {x: 0, y: 0}, 1);

test('the whole plan is centered, and cannot be dragged or shrunk', () => {
  expect(whole).toEqual({x: 16, y: expect.closeTo(127), zoom: 1});
  expect(panBy(stage, whole, {x: 50, y: -50})).toEqual(whole);
  expect(zoomBy(stage, whole, 0.5)).toEqual(whole);
});

test('a pinch keeps the spot between the fingers where it is', () => {
  const before = aim(stage, {x: 0.4, y: 0.5}, 3);
  const focus = {x: 100, y: 300};
  const {x, y} = spotAt(stage, before, focus);
  expect(spotAt(stage, zoomBy(stage, before, 1.5, focus), focus)).toEqual({
    x: expect.closeTo(x, 6),
    y: expect.closeTo(y, 6),
  });
});

test('no drag takes the plan from the middle of the frame', () => {
  const far = fc.integer({min: -9000, max: 9000});
  fc.assert(
    fc.property(fc.integer({min: 10, max: 200}), far, far, (tenths, x, y) => {
      const camera = panBy(stage, zoomBy(stage, whole, tenths / 10), {x, y});
      const middle = spotAt(stage, camera, {x: 180, y: 250});
      expect(
        Math.max(Math.abs(middle.x - 0.5), Math.abs(middle.y - 0.5)),
      ).toBeLessThan(0.5);
    }),
    {seed: 1},
  );
});

test('close pins share the room, and each gets its label once enlarged', () => {
  const pins = [0.5, 0.6].map(x => ({id: String(x), label: 'Phở', x, y: 0.5}));
  expect(arrangePins(pins, {width: 300, height: 300}, '0.6')).toMatchObject([
    {target: expect.closeTo(30), showsLabel: false},
    {target: expect.closeTo(30), showsLabel: true},
  ]);
  expect(arrangePins(pins, {width: 1200, height: 1200})).toMatchObject([
    {target: 48, showsLabel: true},
    {target: 48, showsLabel: true},
  ]);
});
