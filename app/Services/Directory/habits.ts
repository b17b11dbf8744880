import {fold} from '@sanh/common/rules/vietnamese';
import {z} from 'zod';
import type {KeyValueStorage} from '../../Models/Device';
import {observable, type Observable} from './observable';

const MOST_RECENT_SEARCHES = 8;

const savedHabits = z.object({
  centerId: z.string().optional(),
  searches: z.array(z.string()),
});

/** What the Centers tab remembers between launches. */
export interface Habits {
  centerId: Observable<string | undefined>;
  /** The latest first. */
  searches: Observable<string[]>;
  noteSearch: (text: string) => void;
}

/** Habits that cannot be read or saved are only forgotten, so no one is told. */
export function openHabits(storage: KeyValueStorage, key: string): Habits {
  const centerId = observable<string | undefined>(undefined);
  const searches = observable<string[]>([]);

  async function load(): Promise<void> {
    const json = await storage.get(key);
    if (!json) return;
    const saved = savedHabits.parse(JSON.parse(json));
    centerId.set(saved.centerId);
    searches.set(saved.searches);
  }

  function save(): void {
    const habits = {centerId: centerId.get(), searches: searches.get()};
    void Promise.allSettled([storage.set(key, JSON.stringify(habits))]);
  }

  void Promise.allSettled([load()]).then(() => {
    centerId.subscribe(save);
    searches.subscribe(save);
  });

  return {
    centerId,
    searches,
    noteSearch(text) {
      if (!text) return;
      const others = searches.get().filter(other => fold(other) !== fold(text));
      searches.set([text, ...others].slice(0, MOST_RECENT_SEARCHES));
    },
  };
}
