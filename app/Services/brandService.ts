import {brandEndpoints} from '@sanh/common/brands/endpoints';
import {listOf, mutationOf, queryOf, serverApi} from '../Redux/serverApi';

export const {
  useBrandsInfiniteQuery,
  useBrandQuery,
  useBrandStoresQuery,
  useCreateBrandMutation,
  useUpdateBrandMutation,
  useApproveBrandMutation,
  useRejectBrandMutation,
  useLinkBrandStoresMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    brands: listOf(build, brandEndpoints.list, ['brands']),
    brand: queryOf(build, brandEndpoints.get, ['brands']),
    brandStores: queryOf(build, brandEndpoints.stores, ['brands', 'directory']),
    createBrand: mutationOf(build, brandEndpoints.create, ['brands']),
    updateBrand: mutationOf(build, brandEndpoints.update, ['brands']),
    approveBrand: mutationOf(build, brandEndpoints.approve, [
      'brands',
      'directory',
    ]),
    rejectBrand: mutationOf(build, brandEndpoints.reject, ['brands']),
    linkBrandStores: mutationOf(build, brandEndpoints.linkStores, [
      'brands',
      'directory',
    ]),
  }),
});
