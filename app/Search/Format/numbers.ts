import {NUMBERS_PER_STEP, type Steps} from '../Build/steps';
import type {Section} from './envelope';

// A digit is one character between the controls and the surrogates, so it
// survives UTF-8 and any store that takes text.
const ZERO = 0x20;
export const BASE = 0xd800 - ZERO;

/** A column of whole numbers, one digit each, or two if any needs two. */
export interface Numbers {
  length: number;
  at: (position: number) => number;
}

export function* writeNumbers(
  values: ArrayLike<number>,
  width = 1,
): Steps<string> {
  const parts = [String(width)];
  for (let start = 0; start < values.length; start += NUMBERS_PER_STEP) {
    const digits = toDigits(values, start, width);
    if (!digits) return yield* writeNumbers(values, 2);
    // Spreading a typed array would copy it through an iterator first.
    parts.push(String(Reflect.apply(String.fromCharCode, undefined, digits)));
    yield;
  }
  return parts.join('');
}

/** Gives nothing when a value needs more digits than `width`. */
function toDigits(
  values: ArrayLike<number>,
  start: number,
  width: number,
): Uint16Array | undefined {
  const count = Math.min(NUMBERS_PER_STEP, values.length - start);
  const digits = new Uint16Array(count * width);
  const isWide = width === 2;
  for (let at = 0, next = 0; at < count; at++) {
    let value = values[start + at] ?? 0;
    if (isWide) {
      digits[next++] = ZERO + ((value / BASE) | 0);
      value %= BASE;
    } else if (value >= BASE) return undefined;
    digits[next++] = ZERO + value;
  }
  return digits;
}

export function readNumbers({saved, start, end}: Section): Numbers {
  const first = start + 1;
  // Hermes looks a string's method up anew on each call, unless it is bound.
  const codeAt = saved.charCodeAt.bind(saved);
  if (saved[start] === '1') {
    return {
      length: end - first,
      at: position => codeAt(first + position) - ZERO,
    };
  }
  return {
    length: (end - first) >> 1,
    at: position =>
      (codeAt(first + 2 * position) - ZERO) * BASE +
      (codeAt(first + 2 * position + 1) - ZERO),
  };
}

/** In an ascending stretch of a column, the first position above `value`. */
export function firstAbove(
  {at}: Numbers,
  value: number,
  start: number,
  end: number,
): number {
  while (start < end) {
    const middle = (start + end) >> 1;
    if (at(middle) > value) end = middle;
    else start = middle + 1;
  }
  return start;
}
