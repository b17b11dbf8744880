import type {Unsubscribe} from '../../app/Models/Device';

const STORAGE_KEY = 'sanh.dev.switches';

const allOff = {
  offline: false,
  slow: false,
  cameraDenied: false,
  galleryDenied: false,
  locationDenied: false,
};

export type Switches = typeof allOff;

const saved = localStorage.getItem(STORAGE_KEY) ?? '{}';
let current = {...allOff, ...(JSON.parse(saved) as Partial<Switches>)};
const listeners = new Set<() => void>();

/** The troubles that the dev panel can put the browser's "phone" through. */
export const switches = {
  get: (): Switches => current,

  set: (changes: Partial<Switches>): void => {
    current = {...current, ...changes};
    localStorage.setItem(STORAGE_KEY, JSON.stringify(current));
    listeners.forEach(listener => listener());
  },

  subscribe: (listener: () => void): Unsubscribe => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

// For scripts that drive the preview without its panel.
window.addEventListener('switches', event =>
  switches.set((event as CustomEvent<Partial<Switches>>).detail),
);
