import {
  factorChoice,
  type Enrolment,
  type FactorChoice,
} from '@sanh/common/accounts/enrolmentEndpoints';
import {newPassword, password} from '@sanh/common/accounts/fields';
import type {CodeMethod} from '@sanh/common/accounts/models';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../../Components/forms/ChoiceField';
import {SubmitButton} from '../../../Components/forms/SubmitButton';
import {TextField} from '../../../Components/forms/TextField';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {Page} from '../../../Components/layout/Page';
import {PasswordField, type PasswordKind} from '../PasswordField';
import {ProofStep} from './ProofStep';

interface Props {
  /** An invitation sets a new password; Settings asks for the current one. */
  passwordKind: PasswordKind;
  methods: readonly CodeMethod[];
  onChoose: (choice: FactorChoice & {password: string}) => Promise<Enrolment>;
  onProve: (proof: {code: string; password: string}) => Promise<unknown>;
  /** Introduces the first step. */
  children: ReactNode;
}

const schemas = {
  new: factorChoice.safeExtend({password: newPassword}),
  current: factorChoice.safeExtend({password}),
};

/** Choosing a second factor, and then proving it with a first code. */
export function EnrolmentSteps({
  passwordKind,
  methods,
  onChoose,
  onProve,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useCheckedForm(
    schemas[passwordKind],
    {password: '', method: 'totp'},
    {wrong_password: 'password'},
  );
  const [enrolment, setEnrolment] = useState<Enrolment>();
  const method: CodeMethod = form.watch('method');

  useEffect(() => {
    if (method !== 'sms') form.unregister('phone');
  }, [form, method]);

  async function choose(): Promise<void> {
    setEnrolment(await onChoose(form.getValues()));
  }

  if (enrolment) {
    return (
      <ProofStep
        enrolment={enrolment}
        onProve={({code}) =>
          onProve({code, password: form.getValues('password')})
        }
        onRenew={choose}
        onBack={() => setEnrolment(undefined)}
      />
    );
  }

  return (
    <Page
      plain
      footer={
        <SubmitButton
          form={form}
          label={t('general.continue')}
          onSubmit={choose}
        />
      }>
      {children}
      <PasswordField form={form} name="password" kind={passwordKind} />
      <ChoiceField
        form={form}
        name="method"
        label={t('signIn.enrol.method')}
        hint={t(`signIn.enrol.hints.${method}`)}
        options={methods.map(value => ({
          value,
          label: t(`signIn.methods.${value}`),
        }))}
      />
      {method === 'sms' && (
        <TextField
          form={form}
          name="phone"
          label={t('signIn.enrol.phone')}
          icon="cellphone"
          inputMode="tel"
          autoComplete="tel"
        />
      )}
    </Page>
  );
}
