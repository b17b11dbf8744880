import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FactRow} from '../../Components/display/FactRow';
import {Typography} from '../../Components/display/Typography';
import {useFormat} from '../../Locales/useFormat';

interface Props {
  rent: number;
  serviceCharge: number;
}

export function MonthlyCharges({rent, serviceCharge}: Props): ReactElement {
  const {t} = useTranslation();
  const {vnd} = useFormat();
  return (
    <>
      <Typography variant="label" tone="muted">
        {t('leases.monthly.title')}
      </Typography>
      <FactRow label={t('leases.monthly.rent')} value={vnd(rent)} />
      <FactRow
        label={t('leases.monthly.serviceCharge')}
        value={vnd(serviceCharge)}
      />
      <FactRow
        strong
        label={t('leases.monthly.total')}
        value={vnd(rent + serviceCharge)}
      />
    </>
  );
}
