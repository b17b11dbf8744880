import {finish, inSlices, NUMBERS_PER_STEP, type Steps} from '../Build/steps';

/** Raise it whenever the layout, or the way text becomes words, changes. */
const FORMAT_VERSION = 2;

const SIGNATURE = `sanh-index ${FORMAT_VERSION} `;
const CHECKSUM_DIGITS = 7;
const CONTENT_START = SIGNATURE.length + CHECKSUM_DIGITS;

/** A part of the saved string, which is read where it lies. */
export interface Section {
  saved: string;
  /** Hermes looks a string's method up anew on each call, unless it is bound. */
  codeAt: (offset: number) => number;
  start: number;
  end: number;
}

/** An odd multiplier, 31, makes any one changed character change the sum. */
function addToSum(
  sum: number,
  text: string,
  start: number,
  end: number,
): number {
  const codeAt = text.charCodeAt.bind(text);
  for (let at = start; at < end; at++) {
    sum = (sum * 31 + codeAt(at)) & 0x3ffffff;
  }
  return sum;
}

function* checksum(text: string, from: number): Steps<string> {
  let total = 0;
  yield* inSlices(text.length - from, NUMBERS_PER_STEP, (start, end) => {
    total = addToSum(total, text, from + start, from + end);
  });
  return total.toString(16).padStart(CHECKSUM_DIGITS, '0');
}

/** `sanh-index <version> <checksum> <length>,<length>…;<sections>` */
export function* seal(sections: string[]): Steps<string> {
  const lengths = sections.map(section => section.length).join();
  const content = [` ${lengths};`, ...sections].join('');
  return [SIGNATURE, yield* checksum(content, 0), content].join('');
}

/** Nothing for another version, or for a string of the wrong length. */
export function unseal(saved: string): Section[] | undefined {
  if (!saved.startsWith(SIGNATURE)) return undefined;
  let end = saved.indexOf(';') + 1;
  const lengths = saved.slice(CONTENT_START, end - 1).split(',');
  const codeAt = saved.charCodeAt.bind(saved);
  const sections = lengths.map(length => {
    const start = end;
    end += Number(length) >>> 0;
    return {saved, codeAt, start, end};
  });
  return end === saved.length ? sections : undefined;
}

/** Reads every character, so ask after the first results are on screen. */
export function isIntact(saved: string): boolean {
  return saved.startsWith(SIGNATURE + finish(checksum(saved, CONTENT_START)));
}
