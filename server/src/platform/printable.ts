import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import type {Problems} from '@sanh/common/api/problems';
import {create, type Font} from 'fontkit';
import {ApiError} from './errors';

function readFont(style: string): Buffer {
  return readFileSync(
    createRequire(import.meta.url).resolve(
      `@expo-google-fonts/be-vietnam-pro/${style}/BeVietnamPro_${style}.ttf`,
    ),
  );
}

/** What contracts are set in. All three hold the same characters. */
export const printFonts = {
  regular: readFont('400Regular'),
  italic: readFont('400Regular_Italic'),
  bold: readFont('700Bold'),
};

const glyphs = new Set((create(printFonts.regular) as Font).characterSet);

/** White space and zero-width marks need no glyph. */
const INKED = /[^\s\p{Default_Ignorable_Code_Point}]/gu;

/** The first character that a contract would print as a blank. */
export function unprintableIn(text: string): string | undefined {
  return text
    .match(INKED)
    ?.find(character => !glyphs.has(character.codePointAt(0) ?? 0));
}

/** Refuses, beside its field, text that a contract could not show. */
export function requirePrintable(
  fields: Record<string, string | null | undefined>,
): void {
  const problems: Problems = {};
  for (const [path, text] of Object.entries(fields)) {
    const detail = unprintableIn(text ?? '');
    if (detail) problems[path] = {code: 'unsupported_character', detail};
  }
  if (Object.keys(problems).length > 0) {
    throw new ApiError('invalid_input', {fields: problems});
  }
}
