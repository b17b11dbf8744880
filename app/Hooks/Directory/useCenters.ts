import type {User} from '@sanh/common/accounts/models';
import type {Center} from '@sanh/common/directory/models';
import {useContext, useMemo} from 'react';
import {SignedInContext} from '../useSession';
import {useSavedDirectory} from './useSavedDirectory';

const NONE: Center[] = [];

/** Every center, in Vietnamese alphabetical order. */
export function useCenters(): Center[] {
  return useSavedDirectory()?.outline.centers ?? NONE;
}

export function useCenter(id: string | null | undefined): Center | undefined {
  return useCenters().find(center => center.id === id);
}

function manages({role, centerIds}: User, centerId: string): boolean {
  return (
    role === 'executive' || (role === 'staff' && centerIds.includes(centerId))
  );
}

/** The centers that the user manages: staff's own, or all for an executive. */
export function useMyCenters(): Center[] {
  const centers = useCenters();
  const user = useContext(SignedInContext)?.user;
  return useMemo(
    () => centers.filter(({id}) => user && manages(user, id)),
    [centers, user],
  );
}

export function useManagesCenter(id: string): boolean {
  return useMyCenters().some(center => center.id === id);
}
