import {
  promotionEndpoints,
  type Promotion,
} from '@sanh/common/brands/promotionEndpoints';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../Components/feedback/EmptyState';
import {PagedList} from '../../../Components/lists/PagedList';
import {useMayCall} from '../../../Hooks/useSession';
import type {ScreenProps} from '../../../Navigation/ScreenTable';
import {useHeaderAction} from '../../../Navigation/useHeaderAction';
import {usePromotionsInfiniteQuery} from '../../../Services/promotionService';
import {EnrolSheet} from './EnrolSheet';
import {PromotionCard} from './PromotionCard';

export function PromotionsScreen({
  navigation,
}: ScreenProps<'Promotions'>): ReactElement {
  const {t} = useTranslation();
  const promotions = usePromotionsInfiniteQuery({});
  const [enrolling, setEnrolling] = useState<Promotion>();
  const mayEnrol = useMayCall(promotionEndpoints.enrol);
  useHeaderAction(
    {
      icon: 'plus',
      label: t('brands.promotions.add'),
      onPress: () => navigation.navigate('NewPromotion'),
    },
    useMayCall(promotionEndpoints.create),
  );

  return (
    <>
      <PagedList
        query={promotions}
        renderItem={promotion => (
          <PromotionCard
            promotion={promotion}
            onEnrol={mayEnrol ? () => setEnrolling(promotion) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon="sale-outline"
            title={t('brands.promotions.empty')}
            message={t('brands.promotions.emptyHint')}
          />
        }
      />
      {enrolling && (
        <EnrolSheet
          promotion={enrolling}
          onClose={() => setEnrolling(undefined)}
        />
      )}
    </>
  );
}
