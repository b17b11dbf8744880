import type {Store} from '@sanh/common/directory/models';
import {useEffect, useState} from 'react';
import {useServices} from '../useServices';
import {useSavedDirectory} from './useSavedDirectory';

const NONE: Store[] = [];

/** A center's stores and services, in no order. Nothing while they are read. */
export function useCenterStores(
  centerId: string | null | undefined,
): Store[] | undefined {
  const {directory} = useServices();
  const generation = useSavedDirectory();
  const part = generation?.manifest.stores[centerId ?? ''];
  const [read, setRead] = useState<{centerId: string; stores?: Store[]}>();

  useEffect(() => {
    if (!centerId || !part) return;
    let wanted = true;
    void directory.storesOf(centerId).then(stores => {
      if (wanted) setRead({centerId, stores});
    });
    return () => {
      wanted = false;
    };
  }, [directory, centerId, part]);

  if (!part) return generation && NONE;
  return read?.centerId === centerId ? read?.stores : undefined;
}
