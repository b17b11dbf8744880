import type {LeaseSummary} from '@sanh/common/leases/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {FactRow} from '../../../Components/display/FactRow';
import {useFormat} from '../../../Locales/useFormat';
import {MonthlyCharges} from '../MonthlyCharges';

interface Props {
  lease: LeaseSummary;
}

export function TermRows({lease}: Props): ReactElement {
  const {t} = useTranslation();
  const {area, date, vnd} = useFormat();
  return (
    <>
      <FactRow label={t('leases.terms.unitCode')} value={lease.unitCode} />
      <FactRow label={t('leases.terms.areaM2')} value={area(lease.areaM2)} />
      <FactRow
        label={t('leases.terms.startDate')}
        value={date(lease.startDate)}
      />
      <FactRow label={t('leases.terms.endDate')} value={date(lease.endDate)} />
      <Divider />
      {(['baseRentPerM2', 'serviceChargePerM2', 'depositVnd'] as const).map(
        term => (
          <FactRow
            key={term}
            label={t(`leases.terms.${term}`)}
            value={vnd(lease[term])}
          />
        ),
      )}
      <Divider />
      <MonthlyCharges
        rent={lease.monthlyRent}
        serviceCharge={lease.monthlyServiceCharge}
      />
    </>
  );
}
