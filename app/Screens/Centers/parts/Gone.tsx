import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../Components/feedback/EmptyState';
import {Spinner} from '../../../Components/feedback/Spinner';
import {useDirectoryStatus} from '../../../Hooks/Directory/useDirectoryStatus';

/** In place of a center, floor or store that was removed while on show. */
export function Gone(): ReactElement {
  const {t} = useTranslation();
  // One that was only just added is still on its way.
  if (useDirectoryStatus().isFetching) return <Spinner />;
  return (
    <EmptyState
      icon="store-off-outline"
      title={t('search.gone.title')}
      message={t('search.gone.message')}
    />
  );
}
