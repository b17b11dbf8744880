import {useEffect} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useSession} from './useSession';

const SAVE_DELAY = 500;

/**
 * Keeps what is typed in a form through an idle lock or a killed app. Leaving
 * the screen, by saving or discarding, drops it.
 */
export function useDraft<Values extends FieldValues>(
  name: string,
  {
    getValues,
    reset,
    subscribe,
  }: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>,
): void {
  const session = useSession();

  useEffect(() => {
    const entry = `drafts/${name}`;
    let unsaved: ReturnType<typeof setTimeout> | undefined;
    // The form still holds the text if the disk is full.
    const save = (): void =>
      void Promise.allSettled([session.store.set(entry, getValues())]);

    void session.store.get<Values>(entry).then(draft => {
      if (draft) reset(draft, {keepDefaultValues: true});
    });
    const unsubscribe = subscribe({
      formState: {values: true},
      callback() {
        // The keyboard's touches never reach the app.
        session.touch();
        clearTimeout(unsaved);
        unsaved = setTimeout(save, SAVE_DELAY);
      },
    });

    return () => {
      unsubscribe();
      clearTimeout(unsaved);
      if (!session.ended) void session.store.remove(entry);
      else if (unsaved) save();
    };
  }, [name, session, getValues, reset, subscribe]);
}
