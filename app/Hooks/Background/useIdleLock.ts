import {SECOND} from '@sanh/common/rules/dates';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useSession} from '../useSession';

const CHECK_INTERVAL = 20 * SECOND;

/** Locks the app once it has been idle, and keeps the server told until then. */
export function useIdleLock(): void {
  const session = useSession();

  useEffect(() => {
    function check(): void {
      session.lockIfIdle();
      // A report that fails is made again at the next check.
      void Promise.allSettled([session.reportTouch()]);
    }
    const timer = setInterval(check, CHECK_INTERVAL);
    const switching = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      switching.remove();
    };
  }, [session]);
}
