import type {QueryStatus} from '../../Components/feedback/Loaded';
import {useAppDispatch} from '../../Redux/hooks';
import {serverApi} from '../../Redux/serverApi';
import {useServices} from '../useServices';
import {useObserved} from './useObserved';

/** How the saved directory's sync is going, in the shape of a query. */
export function useDirectoryStatus(): QueryStatus {
  const dispatch = useAppDispatch();
  const {busy, failure} = useObserved(useServices().directory.status);
  return {
    isFetching: busy,
    error: failure,
    refetch: () => dispatch(serverApi.util.invalidateTags(['directory'])),
  };
}
