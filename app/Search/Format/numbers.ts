import {inSlices, type Steps} from '../Build/steps';
import type {Section} from './envelope';

// A digit is one character between the controls and the surrogates, so it
// survives UTF-8 and any store that takes text.
const ZERO = 0x20;
const BASE = 0xd800 - ZERO;
const NUMBERS_PER_STEP = 4096;

/** A column of whole numbers, one digit each, or two if any needs two. */
export interface Numbers {
  length: number;
  at: (position: number) => number;
}

export function* writeNumbers(values: readonly number[]): Steps<string> {
  const parts = ['1'];
  let largest = 0;
  yield* inSlices(values.length, NUMBERS_PER_STEP, (start, end) => {
    const slice = values.slice(start, end);
    largest = Math.max(largest, Math.max(...slice));
    parts.push(writeDigits(slice));
  });
  return largest < BASE ? parts.join('') : yield* writeWideNumbers(values);
}

function* writeWideNumbers(values: readonly number[]): Steps<string> {
  const parts = ['2'];
  yield* inSlices(values.length, NUMBERS_PER_STEP, (start, end) => {
    const digits: number[] = [];
    values
      .slice(start, end)
      .forEach(value => digits.push(Math.floor(value / BASE), value % BASE));
    parts.push(writeDigits(digits));
  });
  return parts.join('');
}

function writeDigits(digits: number[]): string {
  return String.fromCharCode(...digits.map(digit => digit + ZERO));
}

export function readNumbers({saved, start, end}: Section): Numbers {
  const first = start + 1;
  if (saved[start] === '1') {
    return {
      length: end - first,
      at: position => saved.charCodeAt(first + position) - ZERO,
    };
  }
  return {
    length: (end - first) >> 1,
    at: position =>
      (saved.charCodeAt(first + 2 * position) - ZERO) * BASE +
      (saved.charCodeAt(first + 2 * position + 1) - ZERO),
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
