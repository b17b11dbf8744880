import {requestEndpoints} from '@sanh/common/requests/endpoints';
import type {ReactElement} from 'react';
import {useMayCall} from '../../Hooks/useSession';
import {RequestQueue} from './RequestQueue';
import {TenantRequests} from './TenantRequests';

export function RequestsScreen(): ReactElement {
  return useMayCall(requestEndpoints.submit) ? (
    <TenantRequests />
  ) : (
    <RequestQueue />
  );
}
