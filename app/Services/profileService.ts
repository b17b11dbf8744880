import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {mutationOf, queryOf, serverApi} from '../Redux/serverApi';

export const {useProfileQuery, useSetPreferencesMutation} =
  serverApi.injectEndpoints({
    endpoints: build => ({
      profile: queryOf(build, sessionEndpoints.me, ['accounts']),
      setPreferences: mutationOf(build, sessionEndpoints.setPreferences, [
        'accounts',
      ]),
    }),
  });
