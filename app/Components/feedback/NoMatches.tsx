import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

export function NoMatches(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('general.noMatches')}
      message={t('general.noMatchesHint')}
    />
  );
}
