export const PLAN = {width: 1200, height: 1200};

export interface Point {
  x: number;
  y: number;
}

type Span = [from: number, to: number];

export interface Room {
  x: Span;
  y: Span;
  isService?: boolean;
}

export interface Layout {
  units: Room[];
  atrium: Point & {radius: number};
}

export function pinOf({x, y}: Room): Point {
  return {
    x: (x[0] + x[1]) / 2 / PLAN.width,
    y: (y[0] + y[1]) / 2 / PLAN.height,
  };
}

const ALONG: Span[] = [
  [30, 290],
  [290, 540],
  [660, 910],
  [910, 1170],
];
const DOWN: Span[] = [
  [260, 430],
  [430, 600],
  [600, 770],
  [770, 940],
];
const KIOSK_SPANS: Span[] = [
  [330, 440],
  [760, 870],
];

/** Shops clockwise along the walls, and four kiosks around the atrium. */
export const ringLayout: Layout = {
  units: [
    ...ALONG.map((x): Room => ({x, y: [30, 260]})),
    ...DOWN.map((y): Room => ({x: [940, 1170], y})),
    ...ALONG.toReversed().map((x): Room => ({x, y: [940, 1170]})),
    ...DOWN.toReversed().map((y): Room => ({x: [30, 260], y})),
    ...KIOSK_SPANS.flatMap(y =>
      KIOSK_SPANS.map(x => ({x, y, isService: true})),
    ),
  ],
  atrium: {x: 600, y: 600, radius: 150},
};

/** Wide for the first cuts through a floor, and none between neighbours. */
const CORRIDORS = [64, 52, 36, 26];

/** The widest gap between pins that cuts the room into even, squarish halves. */
function bestCut(
  room: Room,
  pins: Point[],
): {axis: keyof Point; at: number; gap: number} | undefined {
  const cuts = (['x', 'y'] as const).flatMap(axis => {
    const places = pins.map(pin => pin[axis]).sort((a, b) => a - b);
    const [from, to] = room[axis];
    return places.map((place, index) => {
      const gap = place - (places[index - 1] ?? place);
      const at = place - gap / 2;
      return {
        axis,
        at,
        gap,
        score: Math.sqrt(gap) * Math.min(at - from, to - at),
      };
    });
  });
  return cuts.filter(cut => cut.gap > 0).sort((a, b) => b.score - a.score)[0];
}

function divide(room: Room, pins: Point[], depth: number): Room[] {
  const cut = bestCut(room, pins);
  if (!cut) return [room];
  const {axis, at, gap} = cut;
  const half = Math.min(CORRIDORS[depth] ?? 0, gap * 0.8) / 2;
  const [from, to] = room[axis];
  return [
    ...divide(
      {...room, [axis]: [from, at - half]},
      pins.filter(pin => pin[axis] < at),
      depth + 1,
    ),
    ...divide(
      {...room, [axis]: [at + half, to]},
      pins.filter(pin => pin[axis] > at),
      depth + 1,
    ),
  ];
}

/** The emptiest spot near the middle. */
function findAtrium(pins: Point[]): Layout['atrium'] {
  const steps = Array.from({length: 31}, (_, step) => 0.35 + step / 100);
  return steps
    .flatMap(x => steps.map(y => ({x: x * PLAN.width, y: y * PLAN.height})))
    .map(spot => ({
      ...spot,
      radius:
        0.55 *
        Math.min(
          270,
          ...pins.map(pin => Math.hypot(pin.x - spot.x, pin.y - spot.y)),
        ),
    }))
    .reduce((best, spot) => (spot.radius > best.radius ? spot : best));
}

/** A floor with one unit under each of these pins. */
export function layoutAround(pins: Point[]): Layout {
  const spots = pins.map(({x, y}) => ({x: x * PLAN.width, y: y * PLAN.height}));
  return {
    units: divide({x: [8, PLAN.width - 8], y: [8, PLAN.height - 8]}, spots, 0),
    atrium: findAtrium(spots),
  };
}
