import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../Components/feedback/EmptyState';
import {FailureState} from '../../../Components/feedback/FailureState';
import {Spinner} from '../../../Components/feedback/Spinner';
import {useDirectoryStatus} from '../../../Hooks/Directory/useDirectoryStatus';
import {useObserved} from '../../../Hooks/Directory/useObserved';
import {useSavedDirectory} from '../../../Hooks/Directory/useSavedDirectory';
import {useServices} from '../../../Hooks/useServices';

/** In place of a screen whose part of the directory is not, or not yet, at hand. */
export function Unavailable(): ReactElement {
  const {t} = useTranslation();
  const {isFetching, error, refetch} = useDirectoryStatus();
  const {damaged} = useObserved(useServices().directory.status);
  const beingRead = useSavedDirectory() && !damaged;

  if (isFetching || beingRead) return <Spinner />;
  if (error) return <FailureState error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('search.notSaved.title')}
      message={t('search.notSaved.message')}
    />
  );
}
