import type {ReactElement} from 'react';
import {Loaded} from '../../Components/feedback/Loaded';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {
  useAccountQuery,
  useUpdateAccountMutation,
} from '../../Services/accountService';
import {AccountForm} from './AccountForm';

export function EditAccountScreen({
  navigation,
  route,
}: ScreenProps<'EditAccount'>): ReactElement {
  const {id} = route.params;
  const query = useAccountQuery({id});
  const [updateAccount] = useUpdateAccountMutation();
  return (
    <Loaded query={query}>
      {account => (
        <AccountForm
          initial={account}
          onSave={async values => {
            await updateAccount({id, ...values}).unwrap();
            navigation.goBack();
          }}
        />
      )}
    </Loaded>
  );
}
