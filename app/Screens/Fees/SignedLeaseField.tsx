import {skipToken} from '@reduxjs/toolkit/query';
import type {LeaseSummary} from '@sanh/common/leases/models';
import {useState, type ReactElement} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Option} from '../../Components/controls/Option';
import {PickField} from '../../Components/forms/PickField';
import type {FieldProps} from '../../Components/forms/useField';
import {useFormat} from '../../Locales/useFormat';
import {
  useLeaseQuery,
  useLeasesInfiniteQuery,
} from '../../Services/leaseService';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  onPick: (lease?: LeaseSummary) => void;
}

export function SignedLeaseField<Values extends FieldValues>({
  onPick,
  ...field
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const query = useLeasesInfiniteQuery({view: 'signed', query: search});
  const leases = query.currentData?.pages.flatMap(page => page.items) ?? [];
  // The chosen lease may be on no page of the list.
  const id: string | undefined = useWatch({
    control: field.form.control,
    name: field.name,
  });
  const {currentData: lease} = useLeaseQuery(id ? {id} : skipToken);
  const chosen = lease && optionOf(lease);

  function optionOf(lease: LeaseSummary): Option {
    const term = [lease.startDate, lease.terminatedOn ?? lease.endDate]
      .map(format.date)
      .join(' – ');
    return {
      value: lease.id,
      label: `${lease.unitCode} · ${lease.tenantName}`,
      detail: `${lease.centerName}\n${term}`,
    };
  }

  return (
    <PickField
      {...field}
      icon="file-document-outline"
      hint={chosen?.detail}
      valueLabel={chosen?.label}
      options={leases.map(optionOf)}
      query={query}
      emptyHint={t('fees.issue.noLeases')}
      onSearch={setSearch}
      onChange={picked => onPick(leases.find(({id}) => id === picked))}
    />
  );
}
