import {useIdleLock} from '../../Hooks/Background/useIdleLock';
import {useLiveUpdates} from '../../Hooks/Background/useLiveUpdates';
import {useProfileSync} from '../../Hooks/Background/useProfileSync';
import {useReconnection} from '../../Hooks/Background/useReconnection';
import {useDirectorySync} from '../../Hooks/Directory/useDirectorySync';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function BackgroundWork(): null {
  useDirectorySync();
  useIdleLock();
  useLiveUpdates();
  useProfileSync();
  useReconnection();
  return null;
}
