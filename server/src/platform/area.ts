import type {
  CheckedInputOf,
  Endpoint,
  OutputOf,
} from '@sanh/common/api/endpoint';
import {checkInput} from '@sanh/common/api/problems';
import type {Context, UserContext} from './context';
import {ApiError} from './errors';
import type {FileGuards} from './files/downloadFile';
import type {DailyStep, Job} from './jobs';
import {PackedJson} from './packedJson';

/** What one part of the product adds to the server. */
export interface Area {
  routes: Route[];
  jobs?: Job[];
  daily?: DailyStep[];
  fileGuards?: FileGuards;
}

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** Reads the request's file, refusing it as soon as it passes the limit. */
export type ReceiveUpload = (maxBytes: number) => Promise<Upload>;

export interface Route {
  endpoint: Endpoint;
  /** Checks the input and runs the use case, for a caller already admitted. */
  answer: (
    ctx: Context,
    input: unknown,
    receive: ReceiveUpload,
  ) => Promise<unknown>;
}

type ContextFor<E extends Endpoint> = E['access'] extends string
  ? Context
  : UserContext;

type UseCase<E extends Endpoint> = (
  ctx: ContextFor<E>,
  input: CheckedInputOf<E>,
  receive: ReceiveUpload,
) => Promise<OutputOf<E> | PackedJson>;

/** Pairs every endpoint of a resource with its use case. */
export function routes<Table extends Record<string, Endpoint>>(
  endpoints: Table,
  useCases: {[Name in keyof Table]: UseCase<Table[Name]>},
): Route[] {
  return Object.entries(endpoints).map(([name, endpoint]) => {
    const useCase = useCases[name] as Route['answer'];
    return {
      endpoint,
      async answer(ctx, input, receive) {
        const checked = checkInput(endpoint.input, input);
        if (!checked.ok) {
          throw new ApiError('invalid_input', {fields: checked.problems});
        }
        const output = await useCase(ctx, checked.value, receive);
        if (output instanceof PackedJson) return output;
        // Parsing drops whatever the schema does not name, so no column can leak.
        return endpoint.output.parse(output);
      },
    };
  });
}
