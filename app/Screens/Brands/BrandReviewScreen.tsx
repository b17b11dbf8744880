import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {BrandList} from './BrandList';

export function BrandReviewScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <BrandList
      reviewStatus="pending"
      empty={
        <EmptyState
          icon="check-decagram-outline"
          title={t('brands.review.empty')}
          message={t('brands.review.emptyHint')}
        />
      }
    />
  );
}
