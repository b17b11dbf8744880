import {
  Accent,
  letterOf,
  spellWithI,
  type Letter,
} from '@sanh/common/rules/vietnamese';

/** Kept beside a word's accents when its key has i for the y written. */
export const SPELLED_WITH_Y = Accent.foreign * 2;

export interface Word {
  /** Folded, as written. */
  letters: string;
  /** Folded, in the one spelling under which it is indexed. */
  key: string;
  /** Of the whole word, so that `hoà` and `hòa` are the same. */
  accents: number;
}

const APOSTROPHE = /['`´ʼ‘’\u00ad\u200b]/;
// Hermes has no \p{L}, so this lists what is not a letter: punctuation,
// symbols and emoji. Every other script counts as letters.
const NOT_A_LETTER =
  /[^0-9a-z\u00c0-\uffff]|[×÷ʼ\u2000-\u2bff\u3000-\u3004\u3008-\u3020\u30fb\ud800-\udfff]|[\ufe00-\ufe6f\ufeff-\uff0f\ufffd]/;

/** Takes the base of a character, as `letterOf` gives it. */
export function isLetter(base: string): boolean {
  return (base >= 'a' && base <= 'z') || !NOT_A_LETTER.test(base);
}

export function toWord(letters: string, accents: number): Word {
  const key = spellWithI(letters);
  return {
    letters,
    key,
    accents: key === letters ? accents : accents | SPELLED_WITH_Y,
  };
}

const SILENT: Letter = {base: '', accents: 0};
const BREAK: Letter = {base: ' ', accents: 0};
const LOWER_A = 0x61;
const LOWER_Z = 0x7a;

/** By character code: what it adds to a word. */
const knownCharacters: (Letter | undefined)[] = [];

function classify(character: string): Letter {
  const letter = letterOf(character);
  if (isLetter(letter.base)) return letter;
  return APOSTROPHE.test(character) ? SILENT : BREAK;
}

/** Names and queries are split alike. An apostrophe splits nothing. */
export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let letters = '';
  let accents = 0;
  // Plain letters need no folding, so they are copied a run at a time.
  let runStart = 0;
  for (let at = 0, {length} = text; at <= length; at++) {
    const code = at < length ? text.charCodeAt(at) : 0;
    if (code >= LOWER_A && code <= LOWER_Z) continue;
    if (runStart < at) letters += text.slice(runStart, at);
    runStart = at + 1;

    const letter = (knownCharacters[code] ??= classify(
      String.fromCharCode(code),
    ));
    if (letter !== BREAK) {
      letters += letter.base;
      accents |= letter.accents;
      continue;
    }
    if (letters) words.push(toWord(letters, accents));
    letters = '';
    accents = 0;
  }
  return words;
}

export function joinLetters(words: {letters: string}[]): string {
  let joined = '';
  for (let at = 0, {length} = words; at < length; at++) {
    joined += words[at]?.letters ?? '';
  }
  return joined;
}
