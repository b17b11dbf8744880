import {TARGET} from '../theme/tokens';
import {clamp, type Point, type Size} from './geometry';

export interface PlanPin extends Point {
  id: string;
  /** Shown under the pin where there is room, and read by screen readers. */
  label: string;
  isService?: boolean;
}

export interface ArrangedPin {
  pin: PlanPin;
  /** The side of the square that takes its taps. */
  target: number;
  showsLabel: boolean;
}

export const MARK = 18;
export const LABEL = {width: 84, height: 32};

/** Shares out the room at this size of the plan: no target or label covers another pin. */
export function arrangePins(
  pins: readonly PlanPin[],
  {width, height}: Size,
  highlightedId?: string,
): ArrangedPin[] {
  const labelled = pins.filter(pin => pin.id === highlightedId);

  return pins.map(pin => {
    const offsetOf = (other: Point): Point => ({
      x: Math.abs(other.x - pin.x) * width,
      y: (other.y - pin.y) * height,
    });
    const others = pins.filter(other => other !== pin).map(offsetOf);
    const nearest = Math.min(
      ...others.map(({x, y}) => Math.max(x, Math.abs(y))),
    );

    const coversPin = others.some(
      ({x, y}) =>
        x < (LABEL.width + MARK) / 2 && y > 0 && y < LABEL.height + MARK,
    );
    const coversLabel = labelled
      .map(offsetOf)
      .some(({x, y}) => x < LABEL.width && Math.abs(y) < LABEL.height);
    if (!coversPin && !coversLabel) labelled.push(pin);

    return {
      pin,
      target: clamp(nearest, MARK, TARGET),
      showsLabel: labelled.includes(pin),
    };
  });
}
