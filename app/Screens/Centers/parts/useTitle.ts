import {useLayoutEffect} from 'react';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';

/** Replaces the route's general title once the record's name is known. */
export function useTitle(title?: string): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({title});
  }, [navigation, title]);
}
