import type {Generation} from '../../Services/Directory/generation';
import {useServices} from '../useServices';
import {useObserved} from './useObserved';

/** Nothing until the saved copy has opened or the first sync has ended. */
export function useSavedDirectory(): Generation | undefined {
  return useObserved(useServices().directory.current);
}

/** Whether there is anything to search without signing in. */
export function useHasSavedDirectory(): boolean {
  return !!useSavedDirectory()?.outline.centers.length;
}
