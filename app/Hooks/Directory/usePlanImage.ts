import {useEffect, useState} from 'react';
import {useOnline} from '../useOnline';
import {useServices} from '../useServices';

export interface PlanImage {
  uri?: string;
  /** The floor has an image, but it is not on the phone and cannot be fetched. */
  unavailable: boolean;
}

export function usePlanImage(url: string | null): PlanImage {
  const {plans, session} = useServices();
  const online = useOnline();
  const client = online ? session?.client : undefined;
  const [answer, setAnswer] = useState<{url: string; uri?: string}>();

  useEffect(() => {
    if (!url) return;
    let wanted = true;
    plans.get(url, client).then(
      file => wanted && setAnswer({url, uri: file?.uri}),
      () => wanted && setAnswer({url}),
    );
    return () => {
      wanted = false;
    };
  }, [plans, url, client]);

  return answer?.url === url
    ? {uri: answer.uri, unavailable: !answer.uri}
    : {unavailable: false};
}
