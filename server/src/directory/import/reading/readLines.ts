import {setImmediate} from 'node:timers/promises';
import Papa from 'papaparse';
import type {Sheet} from './openSheets';

const ROWS_AT_A_TIME = 250;

export interface Line {
  sheet: Sheet;
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
  misquoted: boolean;
}

function holdsData({sheet: {header}, row, cells}: Line): boolean {
  return (
    row > header.row &&
    cells.some(cell => cell.trim()) &&
    // Tables pasted under one another repeat their header.
    header.cells.some((name, index) => name !== cells[index])
  );
}

/** A sheet's data in batches, between which the server answers other calls. */
export async function* readLines(sheet: Sheet): AsyncGenerator<Line[]> {
  let rest = sheet.text;
  let rowsBefore = 0;
  while (rest) {
    const {data, errors, meta} = Papa.parse<string[]>(rest, {
      delimiter: sheet.header.delimiter,
      newline: '\n',
      preview: ROWS_AT_A_TIME,
      // The fast mode splits all the text, however few rows are asked for.
      fastMode: false,
    });
    const misquoted = new Set(errors.map(error => error.row));
    const lines = data
      .map((cells, index) => ({
        sheet,
        row: rowsBefore + index + 1,
        cells,
        misquoted: misquoted.has(index),
      }))
      .filter(holdsData);
    if (lines.length > 0) yield lines;

    rest = data.length < ROWS_AT_A_TIME ? '' : rest.slice(meta.cursor);
    rowsBefore += data.length;
    await setImmediate();
  }
}

export async function countLines(sheet: Sheet): Promise<number> {
  let count = 0;
  for await (const lines of readLines(sheet)) count += lines.length;
  return count;
}
