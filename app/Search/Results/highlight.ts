import {letterOf, spellWithI} from '@sanh/common/rules/vietnamese';
import type {SearchHit, Span} from '../models';
import {isLetter, joinLetters, splitWords, type Word} from '../Query/words';

/** For each folded letter of a name, the characters that it came from. */
function letterSources(name: string): Span[] {
  const sources: Span[] = [];
  for (let at = 0; at < name.length; at++) {
    const {base} = letterOf(name.charAt(at));
    const previous = sources[sources.length - 1];
    if (base === '' && previous?.end === at) previous.end++;
    if (!isLetter(base)) continue;
    const source = {start: at, end: at + 1};
    sources.push(...Array.from(base, () => source));
  }
  return sources;
}

/** Gives each typed word a word of the name, or nothing if one finds none. */
function matchWords(
  words: Word[],
  typed: readonly string[],
): Span[] | undefined {
  let end = 0;
  const free = words.map(word => {
    const start = end;
    end += word.letters.length;
    return {...word, start};
  });
  const spans: Span[] = [];
  for (const letters of [...typed].sort((a, b) => b.length - a.length)) {
    const word =
      free.find(({key}) => key === spellWithI(letters)) ??
      free.find(candidate => candidate.letters.startsWith(letters));
    if (!word) return undefined;
    free.splice(free.indexOf(word), 1);
    spans.push({start: word.start, end: word.start + letters.length});
  }
  return spans.sort((a, b) => a.start - b.start);
}

function matchPiece(words: Word[], piece: string): Span[] {
  const start = joinLetters(words).indexOf(piece);
  return start < 0 ? [] : [{start, end: start + piece.length}];
}

/** What matched, as ordered spans of `hit.name`. Ask only for rows on screen. */
export function highlight({name, words: typed}: SearchHit): Span[] {
  const words = splitWords(name);
  const sources = letterSources(name);
  const spans: Span[] = [];
  for (const letters of matchWords(words, typed) ??
    matchPiece(words, typed.join(''))) {
    const start = sources[letters.start]?.start ?? 0;
    const end = sources[letters.end - 1]?.end ?? name.length;
    const previous = spans[spans.length - 1];
    if (previous && !name.slice(previous.end, start).trim()) previous.end = end;
    else spans.push({start, end});
  }
  return spans;
}
