import {threadEndpoints} from '@sanh/common/messages/endpoints';
import {listOf, mutationOf, queryOf, serverApi} from '../Redux/serverApi';

/** Messages are sent by the outbox. */
export const {
  useThreadsInfiniteQuery,
  useThreadQuery,
  useMessagesInfiniteQuery,
  useMarkThreadReadMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    threads: listOf(build, threadEndpoints.list, ['messages']),
    thread: queryOf(build, threadEndpoints.get, ['messages']),
    messages: listOf(build, threadEndpoints.messages, ['messages']),
    markThreadRead: mutationOf(build, threadEndpoints.markRead, ['messages']),
  }),
});
