import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {useToast} from '../../Components/feedback/useToast';
import {ReasonSheet} from '../../Components/forms/ReasonSheet';
import {useOnline} from '../../Hooks/useOnline';
import {useVoidInvoiceMutation} from '../../Services/invoiceService';
import {useVoidPaymentMutation} from '../../Services/paymentService';

interface Props {
  kind: 'invoice' | 'payment';
  id: string;
}

export function VoidAction({kind, id}: Props): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const [voidInvoice] = useVoidInvoiceMutation();
  const [voidPayment] = useVoidPaymentMutation();

  async function submit(reason: string): Promise<void> {
    const send = kind === 'invoice' ? voidInvoice : voidPayment;
    await send({id, reason}).unwrap();
    toast(t(`fees.void.${kind}.done`));
  }

  return (
    <>
      <ActionButton
        compact
        variant={kind === 'invoice' ? 'danger' : 'quiet'}
        label={t(`fees.void.${kind}.action`)}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ReasonSheet
        danger
        visible={asking}
        title={t(`fees.void.${kind}.question`)}
        message={t(`fees.void.${kind}.consequence`)}
        action={t(`fees.void.${kind}.action`)}
        onSubmit={submit}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
