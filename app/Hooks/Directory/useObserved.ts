import {useSyncExternalStore} from 'react';
import type {Observable} from '../../Services/Directory/observable';

export function useObserved<Value>({subscribe, get}: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}
