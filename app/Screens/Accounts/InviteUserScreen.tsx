import type {ReactElement} from 'react';
import {useLanguage} from '../../Locales/useLanguage';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useInviteUserMutation} from '../../Services/accountService';
import {AccountForm} from './AccountForm';

export function InviteUserScreen({
  navigation,
  route,
}: ScreenProps<'InviteUser'>): ReactElement {
  const language = useLanguage();
  const [inviteUser] = useInviteUserMutation();
  return (
    <AccountForm
      initial={{
        displayName: '',
        email: '',
        role: 'tenant',
        tenantId: route.params?.tenantId ?? null,
        centerIds: [],
        language,
      }}
      onSave={async values => {
        const {id} = await inviteUser(values).unwrap();
        navigation.replace('AccountDetail', {id});
      }}
    />
  );
}
