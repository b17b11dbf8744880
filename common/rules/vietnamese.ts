/** One bit for each diacritic. The tones are in dictionary order. */
export const Accent = {
  grave: 1,
  hook: 2,
  tilde: 4,
  acute: 8,
  dot: 16,
  circumflex: 32,
  horn: 64,
  breve: 128,
  stroke: 256,
  foreign: 512,
} as const;

export const TONES =
  Accent.grave | Accent.hook | Accent.tilde | Accent.acute | Accent.dot;

/** A character taken apart: `Ở` is `o` with a horn and a hook. */
export interface Letter {
  /** Empty for a combining mark. */
  base: string;
  accents: number;
}

const COMBINING_MARK = /[\u0300-\u036f]/;
const NOT_ASCII = /[\u0080-\uffff]/g;

const ACCENT_OF_MARK: Record<string, number> = {
  '\u0300': Accent.grave,
  '\u0309': Accent.hook,
  '\u0303': Accent.tilde,
  '\u0301': Accent.acute,
  '\u0323': Accent.dot,
  '\u0302': Accent.circumflex,
  '\u031b': Accent.horn,
  '\u0306': Accent.breve,
};

const MARK_OF_ACCENT = new Map(
  Object.entries(ACCENT_OF_MARK).map(([mark, accent]) => [accent, mark]),
);

/** Đ, and the Icelandic and African letters whose capitals look the same. */
const STROKED_D = 'đðɖ';

/** Letters of foreign names that Unicode does not decompose. */
const PLAIN_SPELLING: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
};

function takeApart(character: string): Letter {
  let base = '';
  let accents = 0;
  for (const part of character.toLowerCase().normalize('NFD')) {
    if (COMBINING_MARK.test(part)) {
      accents |= ACCENT_OF_MARK[part] ?? Accent.foreign;
    } else if (STROKED_D.includes(part)) {
      base += 'd';
      accents |= Accent.stroke;
    } else {
      base += PLAIN_SPELLING[part] ?? part;
    }
  }
  return {base, accents};
}

// `normalize` is slow on a phone, so each character is taken apart only once.
const knownLetters = new Map<string, Letter>();

export function letterOf(character: string): Letter {
  let letter = knownLetters.get(character);
  if (!letter) {
    letter = takeApart(character);
    knownLetters.set(character, letter);
  }
  return letter;
}

/** Lower case without diacritics: `Đồng Hồ` becomes `dong ho`. */
export function fold(text: string): string {
  return text
    .replace(NOT_ASCII, character => letterOf(character).base)
    .toLowerCase();
}

const ONSET = '[bdhlmrsvx]|[ckp]h?|g[hi]?|n(?:gh?|h)?|t[hr]?|qu?';
const VOWELS =
  'a[iouy]?|e[ou]?|i[au]?|[iy]eu?|o(?:a[iy]?|[ei])?|u(?:ay?|o[iu]?|y[ae]?|[eiu])?|y';
const CODA = '[mpt]|ch?|n[gh]?';
const SYLLABLE = new RegExp(`^(?:${ONSET})?(?:(?:${VOWELS})(?:${CODA})?)?$`);

/** Whether folded letters have the shape of a syllable, or of its beginning. */
export function isSyllable(letters: string): boolean {
  return SYLLABLE.test(letters);
}

/** The u of `qu` and the i of `gi` belong to the consonant. */
const SYLLABLE_PARTS = /^(qu|gi(?=[aeou])|[^aeiouy]*)([aeiouy]*)/;

/** Writes accents on a folded syllable, each where it belongs. */
export function withAccents(syllable: string, accents: number): string {
  if (accents === 0) return syllable.normalize('NFC');
  const parts = SYLLABLE_PARTS.exec(syllable);
  let onset = parts?.[1] ?? '';
  let vowels = parts?.[2] ?? '';
  const coda = syllable.slice(onset.length + vowels.length);
  if (accents & Accent.stroke) onset = onset.replace('d', 'đ');
  if (accents & Accent.circumflex) vowels = vowels.replace(/[aeo]/, '$&\u0302');
  if (accents & Accent.breve) vowels = vowels.replace('a', 'ă');
  if (accents & Accent.horn) {
    vowels = vowels.replace(/^u/, 'ư').replace('o', 'ơ');
  }

  // The tone goes on the last marked vowel; failing that, on the last vowel of
  // a closed syllable and the last but one of an open one.
  const toneEnd =
    vowels.search(/[^a-z][a-z]*$/) + 1 ||
    (coda ? vowels.length : Math.max(1, vowels.length - 1));
  const tone = vowels && (MARK_OF_ACCENT.get(accents & TONES) ?? '');
  const toned = vowels.slice(0, toneEnd) + tone + vowels.slice(toneEnd);
  return (onset + toned + coda).normalize('NFC');
}

const ENDS_IN_I_OR_Y = /^(?:[hklmstv]|qu)y$/;

/** Mỹ and Mĩ, or Quý and Quí, are one word. Takes a folded syllable. */
export function spellWithI(syllable: string): string {
  return syllable[syllable.length - 1] === 'y' && ENDS_IN_I_OR_Y.test(syllable)
    ? `${syllable.slice(0, -1)}i`
    : syllable;
}

/** Ă, â, đ, ê, ô, ơ and ư follow their base letter, as `{|}` follow `z`. */
function placeInAlphabet(character: string): string {
  const {base, accents} = letterOf(character);
  if (accents & (Accent.breve | Accent.stroke)) return `${base}{`;
  if (accents & Accent.circumflex) return `${base}|`;
  return accents & Accent.horn ? `${base}}` : base;
}

/** Sorts by the Vietnamese alphabet under `<`, ignoring tones and case. */
export function alphabetKey(text: string): string {
  return text.replace(NOT_ASCII, placeInAlphabet).toLowerCase();
}

function toneKey(text: string): string {
  return Array.from(text.normalize('NFC'), character =>
    String.fromCharCode(letterOf(character).accents & TONES),
  ).join('');
}

function compareCodes(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** An, Áo, Ăn, Âu, Dung, Đông: by letters, then by tones, then by case. */
export function compareVietnamese(a: string, b: string): number {
  return (
    compareCodes(alphabetKey(a), alphabetKey(b)) ||
    compareCodes(toneKey(a), toneKey(b)) ||
    compareCodes(a, b)
  );
}
