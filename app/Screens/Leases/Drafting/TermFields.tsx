import * as field from '@sanh/common/api/fields';
import type {Lease} from '@sanh/common/leases/models';
import type {LeaseTerms} from '@sanh/common/leases/terms';
import {chargeFor} from '@sanh/common/rules/money';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AreaField} from '../../../Components/forms/AreaField';
import {DateField} from '../../../Components/forms/DateField';
import {MoneyField} from '../../../Components/forms/MoneyField';
import {TextField} from '../../../Components/forms/TextField';
import {Panel} from '../../../Components/layout/Panel';
import {CenterField} from '../../Shared/CenterField';
import {TenantField} from '../../Tenants/TenantField';
import {MonthlyCharges} from '../MonthlyCharges';
import type {DraftForm} from './draftSchema';

interface Props {
  form: DraftForm;
  lease?: Lease;
}

export function TermFields({form, lease}: Props): ReactElement {
  const {t} = useTranslation();
  const [areaM2, rentPerM2, servicePerM2] = useWatch({
    control: form.control,
    name: ['areaM2', 'baseRentPerM2', 'serviceChargePerM2'],
  });
  const priced =
    field.area.safeParse(areaM2).success &&
    [rentPerM2, servicePerM2].every(
      price => field.vnd.safeParse(price).success,
    );
  const term = (
    name: keyof LeaseTerms,
  ): {form: DraftForm; name: keyof LeaseTerms; label: string} => ({
    form,
    name,
    label: t(`leases.terms.${name}`),
  });

  return (
    <>
      <TenantField {...term('tenantId')} disabled={!!lease?.rounds.length} />
      <CenterField {...term('centerId')} />
      <TextField
        {...term('unitCode')}
        icon="door"
        placeholder="L1-05"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <AreaField {...term('areaM2')} />
      <DateField {...term('startDate')} />
      <DateField {...term('endDate')} hint={t('leases.editor.inclusive')} />
      <MoneyField {...term('baseRentPerM2')} hint={t('leases.monthly.title')} />
      <MoneyField {...term('serviceChargePerM2')} />
      {priced && (
        <Panel>
          <MonthlyCharges
            rent={chargeFor(areaM2, rentPerM2)}
            serviceCharge={chargeFor(areaM2, servicePerM2)}
          />
        </Panel>
      )}
      <MoneyField {...term('depositVnd')} />
      <TextField
        {...term('clauses')}
        icon="text"
        hint={t('leases.editor.clausesHint')}
        optional
        multiline
      />
    </>
  );
}
