import {topic} from '@sanh/common/api/live';
import {MINUTE, SECOND} from '@sanh/common/rules/dates';
import {useEffect, useRef} from 'react';
import {useAppDispatch} from '../../Redux/hooks';
import {reconnect} from '../../Redux/reconnect';
import {serverApi} from '../../Redux/serverApi';
import {useOnline} from '../useOnline';
import {useServices} from '../useServices';

const RETRY_INTERVAL = 10 * SECOND;

/**
 * One read that keeps failing among others that succeed makes each refetch end
 * in another recovery. So beyond this many in a minute, the refetch waits.
 */
const PROMPT_RECOVERIES = 3;

/** While offline, keeps trying the server; once it answers, refetches all. */
export function useReconnection(): void {
  const dispatch = useAppDispatch();
  const {clock} = useServices();
  const online = useOnline();
  const wasOffline = useRef(false);
  const recoveries = useRef<number[]>([]);

  useEffect(() => {
    if (online) return;
    wasOffline.current = true;
    const timer = setInterval(() => void dispatch(reconnect()), RETRY_INTERVAL);
    return () => clearInterval(timer);
  }, [dispatch, online]);

  useEffect(() => {
    if (!online || !wasOffline.current) return;
    const now = clock.now().getTime();
    const recent = recoveries.current.filter(at => now - at < MINUTE);
    recoveries.current = [...recent, now];
    const timer = setTimeout(
      () => dispatch(serverApi.util.invalidateTags(topic.options)),
      recent.length < PROMPT_RECOVERIES ? 0 : RETRY_INTERVAL,
    );
    return () => clearTimeout(timer);
  }, [clock, dispatch, online]);
}
