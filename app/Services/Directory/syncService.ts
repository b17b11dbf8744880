import {directoryEndpoints} from '@sanh/common/directory/endpoints';
import {CallFailed} from '../../Models/Failure';
import {exchange} from '../../Redux/callServer';
import {serverApi} from '../../Redux/serverApi';
import {requireSession, type Services} from '../Services';

export const {useDirectorySyncQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    /** Starts a sync whenever the topic goes stale. `directory.status` follows it. */
    directorySync: build.query<null, void>({
      queryFn(_, api) {
        void (api.extra as Services).directory.sync(async cursor => {
          const outcome = await exchange(api, async services =>
            requireSession(services).client.call(directoryEndpoints.sync, {
              cursor,
            }),
          );
          if (outcome.error) throw new CallFailed(outcome.error);
          return outcome.data;
        });
        return {data: null};
      },
      providesTags: ['directory'],
    }),
  }),
});
