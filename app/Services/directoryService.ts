import {
  categoryEndpoints,
  centerEndpoints,
  floorEndpoints,
  storeEndpoints,
  unitEndpoints,
} from '@sanh/common/directory/editingEndpoints';
import {directoryEndpoints} from '@sanh/common/directory/endpoints';
import {listOf, mutationOf, queryOf, serverApi} from '../Redux/serverApi';

export const {
  useCreateCenterMutation,
  useUpdateCenterMutation,
  useRemoveCenterMutation,
  useCreateFloorMutation,
  useUpdateFloorMutation,
  useRemoveFloorMutation,
  useUnitsInfiniteQuery,
  useCreateUnitMutation,
  useRemoveUnitMutation,
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
  useRemoveCategoryMutation,
  useStoreQuery,
  useCreateStoreMutation,
  useUpdateStoreMutation,
  useRemoveStoreMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    createCenter: mutationOf(build, centerEndpoints.create, [
      'directory',
      'accounts',
    ]),
    updateCenter: mutationOf(build, centerEndpoints.update, ['directory']),
    removeCenter: mutationOf(build, centerEndpoints.remove, [
      'directory',
      'accounts',
    ]),
    createFloor: mutationOf(build, floorEndpoints.create, ['directory']),
    updateFloor: mutationOf(build, floorEndpoints.update, ['directory']),
    removeFloor: mutationOf(build, floorEndpoints.remove, ['directory']),
    units: listOf(build, unitEndpoints.list, ['directory', 'leases']),
    createUnit: mutationOf(build, unitEndpoints.create, ['directory']),
    removeUnit: mutationOf(build, unitEndpoints.remove, ['directory']),
    createCategory: mutationOf(build, categoryEndpoints.create, ['directory']),
    updateCategory: mutationOf(build, categoryEndpoints.update, ['directory']),
    removeCategory: mutationOf(build, categoryEndpoints.remove, ['directory']),
    store: queryOf(build, directoryEndpoints.getStore, ['directory']),
    createStore: mutationOf(build, storeEndpoints.create, ['directory']),
    updateStore: mutationOf(build, storeEndpoints.update, [
      'directory',
      'brands',
    ]),
    removeStore: mutationOf(build, storeEndpoints.remove, [
      'directory',
      'brands',
    ]),
  }),
});
