import type {InvoiceStatus} from '@sanh/common/fees/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../Components/display/StatusChip';
import type {Tone} from '../../Components/theme/palette';

interface Props {
  status: InvoiceStatus;
}

const tones: Record<InvoiceStatus, Tone> = {
  issued: 'warning',
  partially_paid: 'info',
  overdue: 'danger',
  paid: 'success',
  void: 'neutral',
};

export function InvoiceChip({status}: Props): ReactElement {
  const {t} = useTranslation();
  return <StatusChip label={t(`fees.status.${status}`)} tone={tones[status]} />;
}
