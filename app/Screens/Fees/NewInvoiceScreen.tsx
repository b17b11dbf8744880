import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {Loaded} from '../../Components/feedback/Loaded';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useLeaseQuery} from '../../Services/leaseService';
import {NewInvoiceForm} from './NewInvoiceForm';

export function NewInvoiceScreen({
  route,
}: ScreenProps<'NewInvoice'>): ReactElement {
  const {leaseId} = route.params;
  const query = useLeaseQuery(leaseId ? {id: leaseId} : skipToken);
  return leaseId ? (
    <Loaded query={query}>{lease => <NewInvoiceForm lease={lease} />}</Loaded>
  ) : (
    <NewInvoiceForm />
  );
}
