import type {ImportReport} from '@sanh/common/directory/importEndpoints';
import {importProblemText} from '@sanh/common/directory/importProblems';

export function describeProblems({
  problems,
  problemCount,
}: ImportReport): string {
  const lines = problems.map(problem => {
    const {file, row, column} = problem;
    const place = [file, row && `row ${row}`, column && `column ${column}`];
    return `${place.filter(Boolean).join(', ')}: ${importProblemText(problem, 'en')}`;
  });
  if (problemCount > lines.length) {
    lines.push(`…and ${problemCount - lines.length} more.`);
  }
  return [...lines, 'Nothing was imported.'].join('\n');
}

export function describeChanges({tallies, ignored}: ImportReport): string {
  return [
    ...Object.entries(tallies).flatMap(
      ([kind, {added, changed, unchanged, examples}]) => [
        `${kind}: ${added} new, ${changed} changed, ${unchanged} unchanged`,
        ...examples.added.map(example => `  + ${example}`),
        ...examples.changed.map(example => `  ~ ${example}`),
        ...(added + changed > examples.added.length + examples.changed.length
          ? ['  …']
          : []),
      ],
    ),
    ...ignored.map(place => `Not read: ${place}`),
  ].join('\n');
}
