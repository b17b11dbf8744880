import type {ReactElement} from 'react';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useCreateBrandMutation} from '../../Services/brandService';
import {BrandForm} from './BrandForm';

export function AddBrandScreen({
  navigation,
}: ScreenProps<'AddBrand'>): ReactElement {
  const [createBrand] = useCreateBrandMutation();
  return (
    <BrandForm
      draftName="brand/new"
      initial={{
        name: '',
        logoUrl: null,
        categoryIds: [],
        description: '',
        hours: [],
      }}
      onSave={async copy => {
        const {id} = await createBrand(copy).unwrap();
        navigation.replace('BrandDetail', {id});
      }}
    />
  );
}
