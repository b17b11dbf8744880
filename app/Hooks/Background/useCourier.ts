import {useEffect, useEffectEvent, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../Components/feedback/useToast';
import {serverMissed} from '../../Redux/connectionSlice';
import {useAppDispatch} from '../../Redux/hooks';
import {reconnect} from '../../Redux/reconnect';
import {serverApi} from '../../Redux/serverApi';
import {Courier} from '../../Services/Outbox/Courier';
import type {Content} from '../../Services/Outbox/entry';
import {useOnline} from '../useOnline';
import {useSession} from '../useSession';

/** Sends what the user's outbox holds, and tries at once when the server is back. */
export function useCourier(): void {
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const {outbox, client} = useSession();
  const courier = useMemo(() => new Courier(outbox, client), [outbox, client]);

  const showArrival = useEffectEvent(({kind}: Content) => {
    if (kind === 'request') toast(t('requests.sent'));
    if (online) dispatch(serverApi.util.invalidateTags([`${kind}s`]));
    else void dispatch(reconnect());
  });

  useEffect(
    () =>
      courier.start({
        onArrival: content => showArrival(content),
        onOutage: () => dispatch(serverMissed()),
      }),
    [courier, dispatch],
  );

  useEffect(() => {
    if (online) courier.retryNow();
  }, [courier, online]);
}
