import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../Components/display/StatusChip';

interface Props {
  failed: boolean;
}

/** Marks what is still in the outbox. */
export function UnsentChip({failed}: Props): ReactElement {
  const {t} = useTranslation();
  return failed ? (
    <StatusChip
      label={t('outbox.failed')}
      tone="danger"
      icon="alert-circle-outline"
    />
  ) : (
    <StatusChip label={t('outbox.queued')} icon="clock-outline" />
  );
}
