import type {Unsubscribe} from '../../Models/Device';
import {createSignal} from '../createSignal';

/** A value that screens follow without it passing through Redux. */
export interface Observable<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function observable<Value>(value: Value): Observable<Value> {
  const changed = createSignal();
  return {
    get: () => value,
    set(next) {
      value = next;
      changed.emit();
    },
    subscribe: changed.subscribe,
  };
}
