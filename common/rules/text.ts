/** The one form in which text is stored and compared. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Length as people count it: in code points of the composed text. */
export function textLength(text: string): number {
  return Array.from(cleanText(text)).length;
}

/** At most `length` characters, ending in an ellipsis if any were cut. */
export function excerpt(text: string, length: number): string {
  const characters = Array.from(text);
  return characters.length > length
    ? `${characters.slice(0, length - 1).join('')}…`
    : text;
}
