import {importEndpoints} from '@sanh/common/directory/importEndpoints';
import {listOf, mutationOf, queryOf, serverApi} from '../Redux/serverApi';

export const {
  useImportsInfiniteQuery,
  useImportQuery,
  useStartImportMutation,
  useConfirmImportMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    imports: listOf(build, importEndpoints.list, ['imports']),
    import: queryOf(build, importEndpoints.get, ['imports']),
    startImport: mutationOf(build, importEndpoints.start, ['imports']),
    confirmImport: mutationOf(build, importEndpoints.confirm, ['imports']),
  }),
});
