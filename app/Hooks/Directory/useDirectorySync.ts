import {useEffect} from 'react';
import {useDirectorySyncQuery} from '../../Services/Directory/syncService';
import {useServices} from '../useServices';
import {useObserved} from './useObserved';

/** Keeps the saved directory up to date, and reloads it if it proves damaged. */
export function useDirectorySync(): void {
  const {refetch} = useDirectorySyncQuery();
  const {damaged} = useObserved(useServices().directory.status);

  useEffect(() => {
    if (damaged) void refetch();
  }, [damaged, refetch]);
}
