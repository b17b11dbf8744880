import type {World} from '../../Models/World';
import {openHabits, type Habits} from './habits';
import {KeptPlans} from './KeptPlans';
import {SavedDirectory} from './SavedDirectory';

export interface DirectoryServices {
  directory: SavedDirectory;
  habits: Habits;
  plans: KeptPlans;
}

/** The directory is public, so all of this is plain and outlasts a sign-in. */
export function openDirectoryServices({
  device,
  serverUrl,
}: World): DirectoryServices {
  const root = `directory/${encodeURIComponent(serverUrl)}`;
  return {
    habits: openHabits(device.storage, `${root}/habits`),
    directory: new SavedDirectory(device.storage, `${root}/copy/`),
    plans: new KeptPlans(device, `${root}/plans/`),
  };
}
