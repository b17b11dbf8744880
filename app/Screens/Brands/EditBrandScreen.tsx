import {brandCopy} from '@sanh/common/brands/endpoints';
import type {ReactElement} from 'react';
import {Loaded} from '../../Components/feedback/Loaded';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {
  useBrandQuery,
  useUpdateBrandMutation,
} from '../../Services/brandService';
import {BrandForm} from './BrandForm';

export function EditBrandScreen({
  navigation,
  route,
}: ScreenProps<'EditBrand'>): ReactElement {
  const {id, revision} = route.params;
  const query = useBrandQuery({id});
  const [updateBrand] = useUpdateBrandMutation();
  return (
    <Loaded query={query}>
      {brand => (
        <BrandForm
          draftName={`brand/${id}`}
          initial={brandCopy.parse(brand)}
          onSave={async copy => {
            await updateBrand({id, revision, ...copy}).unwrap();
            navigation.goBack();
          }}
        />
      )}
    </Loaded>
  );
}
