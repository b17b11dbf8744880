import type {ReactElement} from 'react';
import {useMyCenters} from '../../Hooks/Directory/useCenters';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useCreateTenantMutation} from '../../Services/tenantService';
import {LegalEntityForm} from './LegalEntityForm';

export function AddTenantScreen({
  navigation,
}: ScreenProps<'AddTenant'>): ReactElement {
  const centerIds = useMyCenters().map(({id}) => id);
  const [createTenant] = useCreateTenantMutation();
  return (
    <LegalEntityForm
      withCenters
      draftName="tenant/new"
      initial={centerIds.length === 1 ? {centerIds} : null}
      onSave={async details => {
        const {id} = await createTenant(details).unwrap();
        navigation.replace('TenantDetail', {id});
      }}
    />
  );
}
