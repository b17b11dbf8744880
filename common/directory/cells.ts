import type {Parsed} from '../rules/typedInput';
import {fold} from '../rules/vietnamese';

/** `21,0285` or `21.0285`. Degrees and pins have no thousands, so neither is ambiguous. */
export function parseCoordinate(typed: string): Parsed<number> {
  const figure = typed
    .normalize('NFKC')
    .trim()
    .replace(',', '.')
    .replace('−', '-')
    .replace(/°$/, '');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i.test(figure)
    ? {ok: true, value: Number(Number(figure).toFixed(8))}
    : {ok: false, problem: 'invalid'};
}

const YES = ['true', '1', 'x', 'y', 'yes', 'co', 'dung', '✓', '✔'];
const NO = ['false', '0', '-', 'n', 'no', 'khong', 'sai'];

export function parseYesOrNo(typed: string): Parsed<boolean> {
  const word = fold(typed);
  return YES.includes(word) || NO.includes(word)
    ? {ok: true, value: YES.includes(word)}
    : {ok: false, problem: 'invalid'};
}

export const LIST_SEPARATOR = /[|;,\n]/;

export function splitList(typed: string): string[] {
  return typed
    .split(LIST_SEPARATOR)
    .map(item => item.trim())
    .filter(Boolean);
}
