import type {Round} from '@sanh/common/leases/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../../Components/feedback/Callout';

interface Props {
  round: Round;
}

export function VoidedNote({round}: Props): ReactElement {
  const {t} = useTranslation();
  const name = round.signatures.find(
    ({state}) => state === 'declined',
  )?.signerName;
  return (
    <Callout
      tone="warning"
      title={name ? t('signing.decline.by', {name}) : t('leases.withdraw.done')}
      message={round.reason ?? ''}
    />
  );
}
