import type {PersonalNotification} from '@sanh/common/inbox/notification';
import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useToast} from '../../Components/feedback/useToast';
import {useFormat} from '../../Locales/useFormat';
import type {Unsubscribe} from '../../Models/Device';
import {useAppDispatch, useAppSelector} from '../../Redux/hooks';
import {serverApi} from '../../Redux/serverApi';
import {useOpenNotification} from '../useOpenNotification';
import {useServices} from '../useServices';
import {useSession} from '../useSession';

function watchAppState(onChange: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Refetches what goes stale and shows notifications, while the app is in front. */
export function useLiveUpdates(): void {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const open = useOpenNotification();
  const dispatch = useAppDispatch();
  const {openChannel, device} = useServices();
  const {client} = useSession();
  const hasNetwork = useAppSelector(state => state.connection.hasNetwork);
  const inFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );

  const show = useEffectEvent((notification: PersonalNotification) =>
    toast(format.pick(notification, 'title'), {
      label: t('shell.open'),
      onPress: () => open(notification),
    }),
  );

  // Starting over when the network returns saves waiting for the next retry.
  useEffect(() => {
    if (!inFront) return;
    const channel = openChannel(client);
    const listeners = [
      channel.onNotification(notification => show(notification)),
      channel.onStale(topics =>
        dispatch(serverApi.util.invalidateTags([...topics])),
      ),
    ];
    const registered = device.id().then(id => channel.register(id));
    return () => {
      listeners.forEach(stop => stop());
      void registered.then(unregister => unregister());
    };
  }, [client, device, dispatch, openChannel, inFront, hasNetwork]);
}
