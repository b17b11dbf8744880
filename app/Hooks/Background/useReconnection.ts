import {topic} from '@sanh/common/api/live';
import {SECOND} from '@sanh/common/rules/dates';
import {useEffect} from 'react';
import {useAppDispatch} from '../../Redux/hooks';
import {reconnect} from '../../Redux/reconnect';
import {serverApi} from '../../Redux/serverApi';
import {useOnline} from '../useOnline';

const RETRY_INTERVAL = 10 * SECOND;

/** While offline, keeps trying the server; once it answers, refetches all. */
export function useReconnection(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();

  useEffect(() => {
    if (online) return;
    const timer = setInterval(() => void dispatch(reconnect()), RETRY_INTERVAL);
    return () => {
      clearInterval(timer);
      dispatch(serverApi.util.invalidateTags(topic.options));
    };
  }, [dispatch, online]);
}
