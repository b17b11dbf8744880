import {checkInput} from '@sanh/common/api/problems';
import {importProblemCode} from '@sanh/common/directory/importProblems';
import type {z} from 'zod';
import type {Findings} from '../Findings';
import type {Line} from './readLines';

export interface Entry<Value> {
  line: Line;
  value: Value;
}

/** The well-formed rows of one format, in batches. */
export type Entries<Of extends {row: z.ZodType}> = AsyncIterable<
  Entry<z.output<Of['row']>>[]
>;

/** How a workbook's date cell comes out as CSV. */
const DATE_CELL = /^\d{4}-\d\d-\d\dT[\d:.]{12}Z$/;

function cellsByField(
  line: Line,
  findings: Findings,
): Record<string, string> | null {
  const {fields} = line.sheet.header;
  if (line.misquoted) return findings.refuseLine(line, 'stray_quote');
  if (line.cells.slice(fields.length).some(cell => cell.trim())) {
    return findings.refuseLine(line, 'extra_cells');
  }
  const cells: Record<string, string> = {};
  for (const [index, field] of fields.entries()) {
    if (!field) continue;
    const cell = line.cells[index] ?? '';
    if (DATE_CELL.test(cell)) {
      return findings.refuseLine(line, 'date_cell', field);
    }
    cells[field] = cell;
  }
  return cells;
}

/** Keeps the lines that pass the schema, and records what is wrong with the rest. */
export function checkLines<Row extends z.ZodType>(
  lines: Line[],
  schema: Row,
  findings: Findings,
): Entry<z.output<Row>>[] {
  return lines.flatMap(line => {
    const cells = cellsByField(line, findings);
    if (!cells) return [];
    const checked = checkInput(schema, cells);
    if (checked.ok) return [{line, value: checked.value}];

    for (const [path, problem] of Object.entries(checked.problems)) {
      const [field = path] = path.split('.');
      const code = importProblemCode.catch('invalid').parse(problem.code);
      const specific =
        code === 'invalid' && line.sheet.header.format.unreadable[field];
      findings.refuseLine(
        line,
        specific || code,
        field,
        problem.detail ?? cells[field],
      );
    }
    return [];
  });
}
