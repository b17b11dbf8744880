import {useIdleLock} from '../../Hooks/Background/useIdleLock';
import {useLiveUpdates} from '../../Hooks/Background/useLiveUpdates';
import {useProfileSync} from '../../Hooks/Background/useProfileSync';
import {useReconnection} from '../../Hooks/Background/useReconnection';
import {useDirectorySync} from '../../Hooks/Directory/useDirectorySync';
import {usePlanKeeping} from '../../Hooks/Directory/usePlanKeeping';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function BackgroundWork(): null {
  useDirectorySync();
  useIdleLock();
  useLiveUpdates();
  usePlanKeeping();
  useProfileSync();
  useReconnection();
  return null;
}
