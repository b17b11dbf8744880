import {brandEndpoints} from '@sanh/common/brands/endpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {Callout} from '../../Components/feedback/Callout';
import {Loaded} from '../../Components/feedback/Loaded';
import {Page} from '../../Components/layout/Page';
import {useMayCall} from '../../Hooks/useSession';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useBrandQuery} from '../../Services/brandService';
import {BrandCard} from './BrandCard';
import {BrandFacts} from './BrandFacts';
import {BrandStores} from './BrandStores';
import {ReviewActions} from './ReviewActions';

export function BrandDetailScreen({
  navigation,
  route,
}: ScreenProps<'BrandDetail'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useBrandQuery({id});
  const mayReview = useMayCall(brandEndpoints.approve);

  return (
    <Loaded query={query}>
      {brand => {
        const pending = brand.reviewStatus === 'pending';
        const edit = (
          <ActionButton
            icon="pencil-outline"
            label={t('brands.edit')}
            onPress={() =>
              navigation.navigate('EditBrand', {id, revision: brand.revision})
            }
          />
        );
        return (
          <Page
            onRefresh={query.refetch}
            footer={
              mayReview ? pending && <ReviewActions brand={brand} /> : edit
            }>
            <BrandCard brand={brand} />
            {!!brand.reviewNote && (
              <Callout
                tone="danger"
                title={t('brands.rejectionNote')}
                message={brand.reviewNote}
              />
            )}
            {pending && !mayReview && (
              <Callout
                message={t(
                  brand.approved
                    ? 'brands.awaitingChange'
                    : 'brands.awaitingFirst',
                )}
              />
            )}
            <BrandFacts brand={brand} />
            <BrandStores brandId={id} />
          </Page>
        );
      }}
    </Loaded>
  );
}
