import type {ReviewStatus} from '@sanh/common/brands/endpoints';
import type {ReactElement} from 'react';
import {PagedList} from '../../Components/lists/PagedList';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useBrandsInfiniteQuery} from '../../Services/brandService';
import {BrandCard} from './BrandCard';

interface Props {
  reviewStatus?: ReviewStatus;
  empty: ReactElement;
}

export function BrandList({reviewStatus, empty}: Props): ReactElement {
  const navigation = useAppNavigation();
  const brands = useBrandsInfiniteQuery({reviewStatus});
  return (
    <PagedList
      query={brands}
      renderItem={brand => (
        <BrandCard
          brand={brand}
          onPress={() => navigation.navigate('BrandDetail', {id: brand.id})}
        />
      )}
      empty={empty}
    />
  );
}
