import {Accent, TONES} from '@sanh/common/rules/vietnamese';
import {toWord, type Word} from './words';

const VOWELS = 'aeiouy';
const TAKES_BREVE = /(?:^|[^u]|qu)a/;
const UNDONE = /[aeiouyw].*[sfrxjz].*[sfrxjz]|(.)\1{3}/;
const VNI_KEYS = /^(?:d9|(?=[a-z]*[1-9])[a-z]*[aeiouy])/;

const TELEX_TONES = new Map<string, number>(
  Object.entries({
    s: Accent.acute,
    f: Accent.grave,
    r: Accent.hook,
    x: Accent.tilde,
    j: Accent.dot,
    z: 0,
  }),
);

const VNI_ACCENTS: Record<string, number> = {
  1: Accent.acute,
  2: Accent.grave,
  3: Accent.hook,
  4: Accent.tilde,
  5: Accent.dot,
  6: Accent.circumflex,
  7: Accent.horn,
  8: Accent.breve,
  9: Accent.stroke,
};

/** Empty for a word with no tone. */
export function telexToneKey(accents: number): string {
  for (const [key, tone] of TELEX_TONES) if (accents & tone) return key;
  return '';
}

/** What a Telex keyboard makes of these keys: `suwax` is `sữa`. */
export function readTelex(keys: string): Word {
  let letters = '';
  let accents = 0;
  let hasVowel = false;
  for (let at = 0, {length} = keys; at < length; at++) {
    const key = keys[at] ?? '';
    const tone = hasVowel ? TELEX_TONES.get(key) : undefined;
    if (tone !== undefined) {
      accents = (accents & ~TONES) | tone;
    } else if (key === 'w') {
      if (!hasVowel) letters += 'u';
      hasVowel = true;
      accents |= TAKES_BREVE.test(letters) ? Accent.breve : Accent.horn;
    } else if (key === 'd' && letters[0] === 'd') {
      accents |= Accent.stroke;
    } else if (hasVowel && 'aeo'.includes(key) && letters.includes(key)) {
      accents |= Accent.circumflex;
    } else {
      letters += key;
      hasVowel ||= VOWELS.includes(key);
    }
  }
  return toWord(letters, accents);
}

/** A second tone key, or a key held down, would undo what the first one did. */
export function looksLikeTelex(keys: string): boolean {
  return !UNDONE.test(keys);
}

export function looksLikeVni(keys: string): boolean {
  return VNI_KEYS.test(keys);
}

/** What a VNI keyboard makes of these keys: `pho73` is `phở`. */
export function readVni(keys: string): Word {
  let letters = '';
  let accents = 0;
  for (let at = 0, {length} = keys; at < length; at++) {
    const key = keys[at] ?? '';
    const accent = key <= '9' && VNI_ACCENTS[key];
    if (accent) accents |= accent;
    else letters += key;
  }
  return toWord(letters, accents);
}
