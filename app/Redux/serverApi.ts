import {
  createApi,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import type {Endpoint, InputOf, OutputOf} from '@sanh/common/api/endpoint';
import {topic, type Topic} from '@sanh/common/api/live';
import type {Page} from '@sanh/common/api/paging';
import {callServer} from './callServer';

/** Each file in Services/ adds one resource's calls to this. */
export const serverApi = createApi({
  baseQuery: callServer,
  tagTypes: topic.options,
  // By default, one slow download or upload would hold back every refetch.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

type Caller = typeof callServer;
type Builder = EndpointBuilder<Caller, Topic, 'api'>;
type Query<E extends Endpoint> = QueryDefinition<
  InputOf<E>,
  Caller,
  Topic,
  OutputOf<E>,
  'api'
>;
type Mutation<E extends Endpoint> = MutationDefinition<
  InputOf<E>,
  Caller,
  Topic,
  OutputOf<E>,
  'api'
>;
type ItemOf<E extends Endpoint> =
  OutputOf<E> extends Page<infer Item> ? Item : never;
type List<E extends Endpoint> = InfiniteQueryDefinition<
  InputOf<E>,
  string,
  Caller,
  Topic,
  Page<ItemOf<E>>,
  'api'
>;

/** A read that is fetched again whenever one of its topics goes stale. */
export function queryOf<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  topics: Topic[],
): Query<E> {
  return build.query<OutputOf<E>, InputOf<E>>({
    query: input => ({endpoint, input}),
    providesTags: topics,
  });
}

/** A paged read, for `PagedList`. */
export function listOf<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  topics: Topic[],
): List<E> {
  return build.infiniteQuery<Page<ItemOf<E>>, InputOf<E>, string>({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: page => page.nextCursor,
    },
    query: ({queryArg, pageParam}) => ({
      endpoint,
      input: {...queryArg, cursor: pageParam || undefined},
    }),
    providesTags: topics,
  });
}

/** A change that makes these topics stale. */
export function mutationOf<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  topics: Topic[],
): Mutation<E> {
  return build.mutation<OutputOf<E>, InputOf<E>>({
    query: input => ({endpoint, input}),
    invalidatesTags: topics,
  });
}
