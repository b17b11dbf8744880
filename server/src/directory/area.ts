import {
  categoryEndpoints,
  centerEndpoints,
  floorEndpoints,
  storeEndpoints,
  unitEndpoints,
} from '@sanh/common/directory/editingEndpoints';
import {directoryEndpoints} from '@sanh/common/directory/endpoints';
import {importEndpoints} from '@sanh/common/directory/importEndpoints';
import {routes, type Area} from '../platform/area';
import {createCategory} from './categories/createCategory';
import {removeCategory} from './categories/removeCategory';
import {updateCategory} from './categories/updateCategory';
import {createCenter} from './centers/createCenter';
import {getCenter, listCenters} from './centers/readCenters';
import {removeCenter} from './centers/removeCenter';
import {updateCenter} from './centers/updateCenter';
import {createFloor} from './floors/createFloor';
import {removeFloor} from './floors/removeFloor';
import {updateFloor} from './floors/updateFloor';
import {confirmImport} from './import/jobs/confirmImport';
import {importJob} from './import/jobs/importJob';
import {getImport, listImports} from './import/jobs/readImports';
import {startImport} from './import/jobs/startImport';
import {createStore} from './stores/createStore';
import {getStore, listStores} from './stores/readStores';
import {removeStore} from './stores/removeStore';
import {updateStore} from './stores/updateStore';
import {syncDirectory} from './syncDirectory';
import {createUnit} from './units/createUnit';
import {listUnits} from './units/listUnits';
import {removeUnit} from './units/removeUnit';

export const directoryArea: Area = {
  routes: [
    ...routes(directoryEndpoints, {
      sync: syncDirectory,
      listCenters,
      getCenter,
      listStores,
      getStore,
    }),
    ...routes(centerEndpoints, {
      create: createCenter,
      update: updateCenter,
      remove: removeCenter,
    }),
    ...routes(floorEndpoints, {
      create: createFloor,
      update: updateFloor,
      remove: removeFloor,
    }),
    ...routes(unitEndpoints, {
      list: listUnits,
      create: createUnit,
      remove: removeUnit,
    }),
    ...routes(categoryEndpoints, {
      create: createCategory,
      update: updateCategory,
      remove: removeCategory,
    }),
    ...routes(storeEndpoints, {
      create: createStore,
      update: updateStore,
      remove: removeStore,
    }),
    ...routes(importEndpoints, {
      list: listImports,
      start: startImport,
      get: getImport,
      confirm: confirmImport,
    }),
  ],
  jobs: [importJob],
  // A floor plan is part of the listing, which every signed-in user reads.
  fileGuards: {floor: () => Promise.resolve(true)},
};
