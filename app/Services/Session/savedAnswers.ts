import type {PrivateStore} from './privateStore';

const SLOTS = 300;
const SLOT_LIST = 'answers/slots';

export interface SavedAnswer {
  path: string;
  data: unknown;
  savedAt: number;
}

/** The server's latest answer to each read, for when it cannot be reached. */
export interface SavedAnswers {
  get(path: string): Promise<SavedAnswer | undefined>;
  save(answer: SavedAnswer): Promise<void>;
  forget(path: string): Promise<void>;
}

/** Holds a fixed number of answers; the one fetched longest ago gives up its slot. */
export async function openSavedAnswers(
  store: PrivateStore,
): Promise<SavedAnswers> {
  const slots = new Map(await store.get<[string, string][]>(SLOT_LIST));

  function takeSlot(): string {
    const [oldest] = slots;
    if (!oldest || slots.size < SLOTS) return `answers/${slots.size}`;
    const [path, slot] = oldest;
    slots.delete(path);
    return slot;
  }

  return {
    async get(path) {
      const slot = slots.get(path);
      const answer = slot ? await store.get<SavedAnswer>(slot) : undefined;
      // The app may have been killed between writing a slot and the list.
      return answer?.path === path ? answer : undefined;
    },

    async save(answer) {
      const held = slots.get(answer.path);
      const slot = held ?? takeSlot();
      slots.delete(answer.path);
      slots.set(answer.path, slot);
      await Promise.all([
        store.set(slot, answer),
        held ?? store.set(SLOT_LIST, [...slots]),
      ]);
    },

    async forget(path) {
      const slot = slots.get(path);
      if (slot) await store.remove(slot);
    },
  };
}
