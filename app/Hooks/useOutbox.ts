import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalFile} from '../Models/Device';
import type {Content, OutboxItem} from '../Services/Outbox/entry';
import {useSession} from './useSession';

type ItemOf<Kind> = OutboxItem<Extract<Content, {kind: Kind}>>;

/** The user's outgoing items of one kind, the newest first. */
export function useOutgoing<Kind extends Content['kind']>(
  kind: Kind,
): ItemOf<Kind>[] {
  const {subscribe, list} = useSession().outbox;
  return useSyncExternalStore(subscribe, list)
    .filter((item): item is ItemOf<Kind> => item.content.kind === kind)
    .reverse();
}

/** Queues what a form holds, or says in the form that it could not and answers false. */
export function useEnqueue(
  form: {setError: (name: 'root', error: {message: string}) => void},
  replaces?: OutboxItem,
): (content: Content, photos: LocalFile[]) => Promise<boolean> {
  const {t} = useTranslation();
  const {outbox} = useSession();
  return async (content, photos) => {
    try {
      await outbox.add(content, photos, replaces);
      return true;
    } catch {
      form.setError('root', {message: t('outbox.notSaved')});
      return false;
    }
  };
}
