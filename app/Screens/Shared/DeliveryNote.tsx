import type {DeliveryStatus} from '@sanh/common/api/deliveryEndpoints';
import {SECOND} from '@sanh/common/rules/dates';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../Components/feedback/Callout';
import type {Tone} from '../../Components/theme/palette';
import {useDeliveryQuery} from '../../Services/deliveryService';

interface Props {
  deliveryId: string;
  /** Completes "Sent to …": an address, or words such as "your phone". */
  to: string;
}

const tones: Record<DeliveryStatus, Tone> = {
  queued: 'info',
  sent: 'success',
  retrying: 'warning',
  failed: 'danger',
};

/** Says that an e-mail or SMS was sent only once the server has really sent it. */
export function DeliveryNote({deliveryId, to}: Props): ReactElement {
  const {t} = useTranslation();
  const [settledId, setSettledId] = useState<string>();
  const settled = settledId === deliveryId;
  const {currentData} = useDeliveryQuery(
    {id: deliveryId},
    {pollingInterval: settled ? 0 : SECOND},
  );
  const status = currentData?.status ?? 'queued';
  if (!settled && (status === 'sent' || status === 'failed')) {
    setSettledId(deliveryId);
  }

  return (
    <Callout
      tone={tones[status]}
      message={t(`shell.delivery.${status}`, {to})}
    />
  );
}
