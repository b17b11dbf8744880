import {isDeepStrictEqual} from 'node:util';
import type {
  ImportReport,
  SheetKind,
} from '@sanh/common/directory/importEndpoints';
import type {
  ImportProblem,
  ImportProblemCode,
} from '@sanh/common/directory/importProblems';
import {textLimits} from '@sanh/common/rules/limits';
import {excerpt} from '@sanh/common/rules/text';
import type {Line} from './reading/readLines';

const MOST_PROBLEMS = 100;
const MOST_EXAMPLES = 10;

/** A file's own text, cut down to what can be stored and shown. */
function quoted(text: string): string {
  const start = text.slice(0, 2 * textLimits.name);
  return excerpt(
    start.replace(/[\p{Cc}\p{Cs}]/gu, ' ').trim(),
    textLimits.name,
  );
}

/** Collects an import's report as its rows go by. */
export class Findings {
  readonly report: ImportReport = {
    tallies: {},
    ignored: [],
    problems: [],
    problemCount: 0,
  };

  get isClean(): boolean {
    return this.report.problemCount === 0;
  }

  ignore(place: string): void {
    if (this.report.ignored.length < MOST_PROBLEMS) {
      this.report.ignored.push(quoted(place));
    }
  }

  refuse({file, column, detail, ...problem}: ImportProblem): void {
    if (++this.report.problemCount > MOST_PROBLEMS) return;
    this.report.problems.push({
      ...problem,
      file: quoted(file),
      column: column && quoted(column),
      detail: typeof detail === 'string' ? quoted(detail) : detail,
    });
    this.report.problems.sort(
      (a, b) => a.file.localeCompare(b.file) || (a.row ?? 0) - (b.row ?? 0),
    );
  }

  /** Answers null, for the caller to return in place of the row's value. */
  refuseLine(
    {sheet, row}: Line,
    code: ImportProblemCode,
    field?: string,
    detail?: ImportProblem['detail'],
  ): null {
    const {cells, fields} = sheet.header;
    const column = field && cells[fields.indexOf(field)];
    this.refuse({file: sheet.name, row, column, code, detail});
    return null;
  }

  /** Makes a test that passes each key once, and refuses the lines that repeat it. */
  onlyOnce(field: string): (line: Line, key: string) => boolean {
    const firstRows = new Map<string, number>();
    return (line, key) => {
      const first = firstRows.get(key);
      if (first) this.refuseLine(line, 'repeated', field, String(first));
      else firstRows.set(key, line.row);
      return !first;
    };
  }

  /** Counts a record as added, changed or unchanged, and says whether it needs saving. */
  compare<Row>(
    kind: SheetKind,
    before: Row | undefined,
    after: Row,
    describe: (row: Row) => [place: string, name: string],
  ): boolean {
    const tally = (this.report.tallies[kind] ??= {
      added: 0,
      changed: 0,
      unchanged: 0,
      examples: {added: [], changed: []},
    });
    if (isDeepStrictEqual(before, after)) {
      tally.unchanged++;
      return false;
    }
    const outcome = before ? 'changed' : 'added';
    if (++tally[outcome] <= MOST_EXAMPLES) {
      const [place, name] = describe(after);
      const [, oldName] = describe(before ?? after);
      tally.examples[outcome].push(
        `${place} · ${oldName === name ? name : `${oldName} → ${name}`}`,
      );
    }
    return true;
  }
}
