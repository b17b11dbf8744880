import type {Tenant} from '@sanh/common/accounts/tenantEndpoints';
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
  return (
    <Panel>
      <Typography selectable role="heading" variant="heading">
        {tenant.legalName}
      </Typography>
      {facts.map(
        fact =>
          tenant[fact] && (
            <FactRow
              key={fact}
              label={t(`tenants.${fact}`)}
              value={tenant[fact]}
            />
          ),
      )}
      <CentersFact centerIds={tenant.centerIds} />
    </Panel>
  );
}
