import type {Invoice} from '@sanh/common/fees/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {useOnline} from '../../Hooks/useOnline';
import {RecordPaymentSheet} from './RecordPaymentSheet';

interface Props {
  invoice: Invoice;
}

export function RecordPaymentAction({invoice}: Props): ReactElement {
  const {t} = useTranslation();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionButton
        icon="cash-plus"
        variant={invoice.status === 'paid' ? 'secondary' : 'primary'}
        label={t('fees.record.title')}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      {open && (
        <RecordPaymentSheet invoice={invoice} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
