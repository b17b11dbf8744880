import type {ReactElement} from 'react';
import {Loaded} from '../../Components/feedback/Loaded';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {
  useTenantQuery,
  useUpdateTenantMutation,
} from '../../Services/tenantService';
import {LegalEntityForm} from './LegalEntityForm';

export function EditTenantScreen({
  navigation,
  route,
}: ScreenProps<'EditTenant'>): ReactElement {
  const {id} = route.params;
  const query = useTenantQuery({id});
  const [updateTenant] = useUpdateTenantMutation();
  return (
    <Loaded query={query}>
      {tenant => (
        <LegalEntityForm
          withCenters
          draftName={`tenant/${id}`}
          initial={tenant}
          onSave={async details => {
            await updateTenant({id, ...details}).unwrap();
            navigation.goBack();
          }}
        />
      )}
    </Loaded>
  );
}
