import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFailureText} from '../../Locales/useFailureText';
import {isOutage, toFailure} from '../../Models/Failure';
import {EmptyState} from './EmptyState';

interface Props {
  error: unknown;
  onRetry?: () => unknown;
}

export function FailureState({error, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const failureText = useFailureText();
  return (
    <EmptyState
      icon={
        isOutage(toFailure(error))
          ? 'cloud-off-outline'
          : 'alert-circle-outline'
      }
      tone="warning"
      title={t('general.couldNotLoad')}
      message={failureText(error)}
      action={
        onRetry && {
          label: t('general.retry'),
          icon: 'refresh',
          onPress: onRetry,
        }
      }
    />
  );
}
