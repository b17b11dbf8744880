export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The room on the screen, and the plan's size when all of it is in view. */
export interface Stage {
  frame: Size;
  plan: Size;
}

/** Where the plan's top left corner is in the frame, and how enlarged it is. */
export interface Camera extends Point {
  zoom: number;
}

export const MAX_ZOOM = 8;
export const PLAN_MIDDLE = {x: 0.5, y: 0.5};

/** Keeps a pin on the plan's very edge whole. */
const MARGIN = 16;
/** Lets an edge be pulled clear of the zoom buttons. */
const SLACK = 96;

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

export function stageFor(frame: Size, image: Size): Stage {
  const scale = Math.min(
    Math.max(frame.width - 2 * MARGIN, 1) / image.width,
    Math.max(frame.height - 2 * MARGIN, 1) / image.height,
  );
  return {
    frame,
    plan: {width: image.width * scale, height: image.height * scale},
  };
}

function confine({frame, plan}: Stage, {x, y, zoom}: Camera): Camera {
  const along = (offset: number, side: keyof Size): number => {
    const centered = (frame[side] - plan[side] * zoom) / 2;
    const reach = zoom > 1 ? Math.max(SLACK - centered, 0) : 0;
    return clamp(offset, centered - reach, centered + reach);
  };
  return {x: along(x, 'width'), y: along(y, 'height'), zoom};
}

/** A point of the frame as fractions of the plan's width and height. */
export function spotAt({plan}: Stage, camera: Camera, point: Point): Point {
  return {
    x: (point.x - camera.x) / (plan.width * camera.zoom),
    y: (point.y - camera.y) / (plan.height * camera.zoom),
  };
}

/** Brings a spot of the plan as near to a point of the frame as the edges allow. */
export function aim(
  stage: Stage,
  spot: Point,
  wantedZoom: number,
  point: Point = middleOf(stage.frame),
): Camera {
  const zoom = clamp(wantedZoom, 1, MAX_ZOOM);
  return confine(stage, {
    x: point.x - spot.x * stage.plan.width * zoom,
    y: point.y - spot.y * stage.plan.height * zoom,
    zoom,
  });
}

/** What is under the focus stays under it. */
export function zoomBy(
  stage: Stage,
  camera: Camera,
  factor: number,
  focus: Point = middleOf(stage.frame),
): Camera {
  return aim(stage, spotAt(stage, camera, focus), camera.zoom * factor, focus);
}

export function panBy(stage: Stage, camera: Camera, {x, y}: Point): Camera {
  return confine(stage, {...camera, x: camera.x + x, y: camera.y + y});
}

function middleOf({width, height}: Size): Point {
  return {x: width / 2, y: height / 2};
}
