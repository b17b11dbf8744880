import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../Components/feedback/EmptyState';

/** In place of a center, floor or store that was removed while on show. */
export function Gone(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="store-off-outline"
      title={t('search.gone.title')}
      message={t('search.gone.message')}
    />
  );
}
