import {NUMBERS_PER_STEP, type Steps} from '../Build/steps';
import type {Section} from './envelope';

// A digit is one character between the controls and the surrogates, so it
// survives UTF-8 and any store that takes text.
const ZERO = 0x20;
const BASE = 0xd800 - ZERO;

/** A column of whole numbers, one digit each, or two if any needs two. */
export interface Numbers {
  length: number;
  at: (position: number) => number;
}

/** Gives nothing when a value needs two digits. */
function singleDigits(values: Int32Array): Uint16Array | undefined {
  const {length} = values;
  const digits = new Uint16Array(length);
  for (let at = 0; at < length; at++) {
    const value = values[at] || 0;
    if (value >= BASE) return undefined;
    digits[at] = ZERO + value;
  }
  return digits;
}

function doubleDigits(values: Int32Array): Uint16Array {
  const digits = new Uint16Array(2 * values.length);
  values.forEach((value, at) => {
    digits[2 * at] = ZERO + Math.floor(value / BASE);
    digits[2 * at + 1] = ZERO + (value % BASE);
  });
  return digits;
}

export function* writeNumbers(values: Int32Array, width = 1): Steps<string> {
  const toDigits = width === 1 ? singleDigits : doubleDigits;
  const parts = [String(width)];
  for (let start = 0; start < values.length; start += NUMBERS_PER_STEP) {
    const digits = toDigits(values.subarray(start, start + NUMBERS_PER_STEP));
    if (!digits) return yield* writeNumbers(values, 2);
    // Spreading a typed array would copy it through an iterator first.
    parts.push(String(Reflect.apply(String.fromCharCode, undefined, digits)));
    yield;
  }
  return parts.join('');
}

export function readNumbers({saved, codeAt, start, end}: Section): Numbers {
  const first = Math.min(start + 1, end);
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

/** In a stretch of ascending numbers, the first position above `value`. */
export function firstAbove(
  at: Numbers['at'],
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
