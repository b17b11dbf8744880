import type {Tenant} from '@sanh/common/accounts/tenantEndpoints';
import {formatPhone} from '@sanh/common/rules/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FactRow} from '../../Components/display/FactRow';
import {Typography} from '../../Components/display/Typography';
import {Panel} from '../../Components/layout/Panel';
import {CentersFact} from '../Accounts/CentersFact';

interface Props {
  tenant: Tenant;
}

const facts = [
  'taxCode',
  'address',
  'representative',
  'representativeTitle',
  'phone',
  'email',
] as const;

export function TenantFacts({tenant}: Props): ReactElement {
  const {t} = useTranslation();
  const shown = {...tenant, phone: tenant.phone && formatPhone(tenant.phone)};
  return (
    <Panel>
      <Typography selectable role="heading" variant="title">
        {tenant.legalName}
      </Typography>
      {facts.map(
        fact =>
          shown[fact] && (
            <FactRow
              key={fact}
              label={t(`tenants.${fact}`)}
              value={shown[fact]}
            />
          ),
      )}
      <CentersFact centerIds={tenant.centerIds} />
    </Panel>
  );
}
