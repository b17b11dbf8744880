import {useAppSelector} from '../Redux/hooks';

/** False when the phone has no network or the server does not answer. */
export function useOnline(): boolean {
  return useAppSelector(state => state.connection.online);
}
