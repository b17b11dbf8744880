import {brandEndpoints} from '@sanh/common/brands/endpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {useMayCall} from '../../Hooks/useSession';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {BrandList} from './BrandList';

export function BrandsScreen({
  navigation,
}: ScreenProps<'Brands'>): ReactElement {
  const {t} = useTranslation();
  const mayAdd = useMayCall(brandEndpoints.create);
  const add = {
    icon: 'plus',
    label: t('brands.add'),
    onPress: () => navigation.navigate('AddBrand'),
  } as const;
  useHeaderAction(add, mayAdd);

  return (
    <BrandList
      empty={
        <EmptyState
          icon="tag-outline"
          title={t('brands.empty')}
          message={t(mayAdd ? 'brands.emptyHint' : 'brands.emptyStaffHint')}
          action={mayAdd ? add : undefined}
        />
      }
    />
  );
}
