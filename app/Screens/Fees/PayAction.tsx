import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {Typography} from '../../Components/display/Typography';
import {useOnline} from '../../Hooks/useOnline';
import {useAppNavigation} from '../../Navigation/useAppNavigation';

interface Props {
  invoiceId: string;
}

export function PayAction({invoiceId}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  return (
    <>
      {!online && (
        <Typography variant="caption" tone="muted" centered>
          {t('fees.pay.offline')}
        </Typography>
      )}
      <ActionButton
        icon="credit-card-outline"
        label={t('fees.pay.action')}
        disabled={!online}
        onPress={() => navigation.navigate('PayInvoice', {id: invoiceId})}
      />
    </>
  );
}
