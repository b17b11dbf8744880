import {skipToken} from '@reduxjs/toolkit/query';
import {useState, type ReactElement} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PickField} from '../../Components/forms/PickField';
import type {FieldProps} from '../../Components/forms/useField';
import {useSettled} from '../../Hooks/useSettled';
import {
  useTenantQuery,
  useTenantsInfiniteQuery,
} from '../../Services/tenantService';

interface Props<Values extends FieldValues> extends Omit<
  FieldProps<Values>,
  'label'
> {
  /** "Tenant" unless given. */
  label?: string;
  /** Offers only the tenants that are assigned to this center or lease in it. */
  centerId?: string;
  onChange?: (tenantId: string | null) => void;
}

/** Picks a tenant's id. For management, who alone may list tenants. */
export function TenantField<Values extends FieldValues>({
  label,
  centerId,
  ...field
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const matches = useTenantsInfiniteQuery({
    centerId,
    query: useSettled(search),
  });
  const id: string | null | undefined = useWatch({
    control: field.form.control,
    name: field.name,
  });
  const chosen = useTenantQuery(id ? {id} : skipToken);

  return (
    <PickField
      icon="domain"
      {...field}
      label={label ?? t('tenants.tenant')}
      valueLabel={chosen.currentData?.legalName}
      options={(matches.currentData?.pages[0]?.items ?? []).map(tenant => ({
        value: tenant.id,
        label: tenant.legalName,
        detail: t('tenants.taxCodeLine', {taxCode: tenant.taxCode}),
      }))}
      query={matches}
      onSearch={setSearch}
      emptyHint={t('tenants.noneToPick')}
    />
  );
}
