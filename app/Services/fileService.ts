import {topic} from '@sanh/common/api/live';
import type {FileKind, StoredFile} from '@sanh/common/files/endpoints';
import type {LocalFile} from '../Models/Device';
import {exchange} from '../Redux/callServer';
import {serverApi} from '../Redux/serverApi';
import {requireSession, type Services} from './Services';

export const {useFileQuery, useUploadMutation} = serverApi.injectEndpoints({
  endpoints: build => ({
    /** A temporary copy, deleted soon after the last screen stops showing it. */
    file: build.query<LocalFile, string>({
      queryFn: (url, api) =>
        exchange(api, async services =>
          requireSession(services).client.download(url),
        ),
      // A file never changes, so only a failed download is ever made again.
      providesTags: (_, error) => (error ? topic.options : []),
      async onCacheEntryAdded(_, {cacheDataLoaded, cacheEntryRemoved, extra}) {
        const [loaded] = await Promise.allSettled([
          cacheDataLoaded,
          cacheEntryRemoved,
        ]);
        if (loaded.status === 'fulfilled') {
          await (extra as Services).device.files.remove(loaded.value.data);
        }
      },
    }),
    upload: build.mutation<StoredFile, {kind: FileKind; file: LocalFile}>({
      queryFn: ({kind, file}, api) =>
        exchange(api, async services =>
          requireSession(services).client.upload(kind, file),
        ),
    }),
  }),
});
