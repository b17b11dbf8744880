import {directoryEndpoints} from '@sanh/common/directory/endpoints';
import {routes, type Area} from '../platform/area';
import {getCenter, listCenters} from './centers/readCenters';
import {getStore, listStores} from './stores/readStores';
import {syncDirectory} from './syncDirectory';

export const directoryArea: Area = {
  routes: [
    ...routes(directoryEndpoints, {
      sync: syncDirectory,
      listCenters,
      getCenter,
      listStores,
      getStore,
    }),
  ],
  // A floor plan is part of the listing, which every signed-in user reads.
  fileGuards: {floor: () => Promise.resolve(true)},
};
