import {accountEndpoints} from '@sanh/common/accounts/accountEndpoints';
import {language, type Role} from '@sanh/common/accounts/models';
import {hasCenters, invitableRoles} from '@sanh/common/accounts/roles';
import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../Components/forms/ChoiceField';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {TextField} from '../../Components/forms/TextField';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {useDiscardGuard} from '../../Components/forms/useDiscardGuard';
import {Page} from '../../Components/layout/Page';
import {useDraft} from '../../Hooks/useDraft';
import {useOnline} from '../../Hooks/useOnline';
import {useUser} from '../../Hooks/useSession';
import {CentersField} from '../Shared/CentersField';
import {EmailField} from '../SignIn/EmailField';
import {TenantField} from '../Tenants/TenantField';

type Values = CheckedInputOf<typeof accountEndpoints.invite>;

interface Props {
  /** Without an `id`, the form is for an invitation. */
  initial: Values & {id?: string};
  onSave: (values: Values) => Promise<void>;
}

export function AccountForm({initial, onSave}: Props): ReactElement {
  const {t} = useTranslation();
  const online = useOnline();
  const roles = invitableRoles(useUser().role);
  const form = useCheckedForm(accountEndpoints.invite.input, initial, {
    email_taken: 'email',
    tenant_shared: 'tenantId',
    last_executive: 'role',
  });
  useDraft(`account/${initial.id ?? initial.tenantId ?? 'new'}`, form);
  useDiscardGuard(form);
  const inviting = !initial.id;
  const role: Role = form.watch('role');

  return (
    <Page
      plain
      footer={
        <SubmitButton
          form={form}
          label={t(inviting ? 'accounts.invitation.send' : 'general.save')}
          disabled={!online}
          onSubmit={onSave}
        />
      }>
      <TextField
        form={form}
        name="displayName"
        label={t('accounts.name')}
        icon="account-outline"
        autoCapitalize="words"
      />
      {inviting && (
        <EmailField
          form={form}
          name="email"
          hint={t('accounts.invitation.emailHint')}
          autoComplete="off"
        />
      )}
      <ChoiceField
        form={form}
        name="role"
        label={t('accounts.role')}
        hint={t(`accounts.roleHints.${role}`)}
        options={roles.map(value => ({
          value,
          label: t(`accounts.roles.${value}`),
        }))}
      />
      {role === 'tenant' && <TenantField form={form} name="tenantId" />}
      {hasCenters(role) && <CentersField form={form} name="centerIds" />}
      {inviting && (
        <ChoiceField
          form={form}
          name="language"
          label={t('accounts.invitation.language')}
          options={language.options.map(value => ({
            value,
            label: t(`shell.languages.${value}`),
          }))}
        />
      )}
    </Page>
  );
}
