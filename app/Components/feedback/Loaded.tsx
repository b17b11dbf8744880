import type {ReactNode} from 'react';
import {FailureState} from './FailureState';
import {Spinner} from './Spinner';

export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: QueryStatus & {currentData?: Data};
  children: (data: Data) => ReactNode;
}

/** Saved data wins over a failure, so that a screen stays readable offline. */
export function Loaded<Data>({query, children}: Props<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  return query.error && !query.isFetching ? (
    <FailureState error={query.error} onRetry={query.refetch} />
  ) : (
    <Spinner />
  );
}
