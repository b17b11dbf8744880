import type {ImportProblemCode} from '@sanh/common/directory/importProblems';

/** Why a whole file cannot be read. */
export class FileRefusal extends Error {
  constructor(
    readonly code: ImportProblemCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
