import type {Enrolment} from '@sanh/common/accounts/enrolmentEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {Typography} from '../../../Components/display/Typography';
import {CodeField} from '../../../Components/forms/CodeField';
import {SubmitButton} from '../../../Components/forms/SubmitButton';
import {Page} from '../../../Components/layout/Page';
import {SentCode} from '../SentCode';
import {useCodeForm} from '../useCodeForm';
import {AuthenticatorKey} from './AuthenticatorKey';

interface Props {
  enrolment: Enrolment;
  onProve: (proof: {code: string}) => Promise<unknown>;
  onRenew: () => Promise<unknown>;
  onBack: () => void;
}

export function ProofStep({
  enrolment,
  onProve,
  onRenew,
  onBack,
}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useCodeForm();
  return (
    <Page
      plain
      footer={
        <SubmitButton
          form={form}
          label={t('general.confirm')}
          onSubmit={onProve}
        />
      }>
      {enrolment.totp && <AuthenticatorKey totp={enrolment.totp} />}
      <Typography tone="muted">
        {t(`signIn.code.prompts.${enrolment.method}`)}
      </Typography>
      <SentCode issued={enrolment} onRenew={onRenew}>
        <CodeField
          form={form}
          name="code"
          label={t('signIn.code.label')}
          onSubmitEditing={form.submit(onProve)}
        />
      </SentCode>
      <ActionButton
        variant="quiet"
        label={t('signIn.enrol.startOver')}
        onPress={onBack}
      />
    </Page>
  );
}
