import {useEffect} from 'react';
import {planUrlsOf} from '../../Services/Directory/KeptPlans';
import {useOnline} from '../useOnline';
import {useServices} from '../useServices';
import {useSession} from '../useSession';
import {useObserved} from './useObserved';
import {useSavedDirectory} from './useSavedDirectory';

/**
 * Fetches the remembered center's plans ahead of need, and drops replaced ones.
 * What fails is tried again at the next change, launch or reconnection.
 */
export function usePlanKeeping(): void {
  const {plans, habits} = useServices();
  const {client} = useSession();
  const online = useOnline();
  const centers = useSavedDirectory()?.outline.centers;
  const centerId = useObserved(habits.centerId);

  useEffect(() => {
    if (!centers || !online) return;
    const remembered = centers.filter(({id}) => id === centerId);
    void Promise.allSettled([
      plans.removeAllBut(planUrlsOf(centers)),
      ...planUrlsOf(remembered).map(url => plans.get(url, client)),
    ]);
  }, [plans, client, online, centers, centerId]);
}
