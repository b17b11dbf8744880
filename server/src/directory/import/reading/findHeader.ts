import {textLimits} from '@sanh/common/rules/limits';
import {fold} from '@sanh/common/rules/vietnamese';
import Papa from 'papaparse';
import {formats, type Format} from './formats';

const DELIMITERS = [',', ';', '\t', '|'];

/** How far down the header may be, under titles, notes and blank rows. */
const TOP = {rows: 50, characters: 100_000};

export interface Header {
  format: Format;
  delimiter: string;
  row: number;
  cells: string[];
  /** The field that each column fills, if any. */
  fields: (string | undefined)[];
}

function headerKey(cell: string): string {
  return fold(cell.slice(0, textLimits.name)).replace(/[^a-z0-9]/g, '');
}

const readers = formats.map(format => ({
  format,
  fieldOf: new Map(
    Object.entries(format.headers).flatMap(([field, headers]) =>
      headers.map(header => [headerKey(header), field]),
    ),
  ),
}));

/** The row, separator and format under which the most columns are known. */
export function findHeader(text: string): Header | null {
  let best: Header | null = null;
  let mostKnown = 1;
  for (const delimiter of DELIMITERS) {
    const {data} = Papa.parse<string[]>(text.slice(0, TOP.characters), {
      delimiter,
      newline: '\n',
      preview: TOP.rows,
    });
    for (const [index, cells] of data.entries()) {
      const keys = cells.map(headerKey);
      for (const {format, fieldOf} of readers) {
        const fields = keys.map(key => fieldOf.get(key));
        const known = new Set(fields.filter(Boolean)).size;
        if (known <= mostKnown) continue;
        mostKnown = known;
        best = {format, delimiter, row: index + 1, cells, fields};
      }
    }
  }
  return best;
}
