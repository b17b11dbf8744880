import {useCourier} from '../../Hooks/Background/useCourier';
import {useIdleLock} from '../../Hooks/Background/useIdleLock';
import {useLiveUpdates} from '../../Hooks/Background/useLiveUpdates';
import {useProfileSync} from '../../Hooks/Background/useProfileSync';
import {useReconnection} from '../../Hooks/Background/useReconnection';
import {useDirectorySync} from '../../Hooks/Directory/useDirectorySync';
import {usePlanKeeping} from '../../Hooks/Directory/usePlanKeeping';
import {useTenancy} from '../../Hooks/useTenancy';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function BackgroundWork(): null {
  useCourier();
  useDirectorySync();
  useIdleLock();
  useLiveUpdates();
  usePlanKeeping();
  useProfileSync();
  useReconnection();
  // Saves the answers that a request or message written offline will need.
  useTenancy();
  return null;
}
