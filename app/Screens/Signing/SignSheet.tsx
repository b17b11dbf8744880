import type {IssuedCode} from '@sanh/common/accounts/models';
import type {Lease, Signature} from '@sanh/common/leases/models';
import {consentText} from '@sanh/common/leases/rules';
import {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../Components/controls/Action';
import {ActionButton} from '../../Components/controls/ActionButton';
import {Callout} from '../../Components/feedback/Callout';
import {CheckField} from '../../Components/forms/CheckField';
import {CodeField} from '../../Components/forms/CodeField';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {TextField} from '../../Components/forms/TextField';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {Sheet} from '../../Components/layout/Sheet';
import {useOnline} from '../../Hooks/useOnline';
import {useDevice} from '../../Hooks/useServices';
import {useLanguage} from '../../Locales/useLanguage';
import {useSignLeaseMutation} from '../../Services/signingService';
import {DeliveryNote} from '../Shared/DeliveryNote';

interface Props {
  lease: Lease;
  signature: Signature;
  issued: IssuedCode;
  askAgain: Action;
  onSigned: (receipt: Signature) => void;
  onClose: () => void;
}

const schema = signingEndpoints.sign.input.pick({
  typedName: true,
  consent: true,
  code: true,
});

export function SignSheet({
  lease: {id, version},
  signature: {sha256},
  issued,
  askAgain,
  onSigned,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const device = useDevice();
  const online = useOnline();
  const [sign, {error, reset}] = useSignLeaseMutation();
  const form = useCheckedForm(schema, {
    typedName: '',
    consent: false,
    code: '',
  });
  const {method, deliveryId, sentTo} = issued;

  function startOver(): unknown {
    reset();
    form.resetField('code');
    form.clearErrors();
    return askAgain.onPress();
  }

  return (
    <Sheet
      visible
      title={t('signing.form.title')}
      form={form}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          icon="draw-pen"
          label={t('signing.form.sign')}
          disabled={!online}
          onSubmit={async typed => {
            const deviceId = await device.id();
            onSigned(
              await sign({...typed, id, version, sha256, deviceId}).unwrap(),
            );
          }}
        />
      }>
      {!online && <Callout tone="warning" message={t('signing.offline')} />}
      <TextField
        form={form}
        name="typedName"
        icon="account-outline"
        label={t('signing.form.fullName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <CheckField form={form} name="consent" label={consentText[language]} />
      {!!deliveryId && !!sentTo && (
        <DeliveryNote deliveryId={deliveryId} to={sentTo} />
      )}
      <CodeField
        form={form}
        name="code"
        label={t('signing.form.code')}
        hint={t(
          method === 'totp' ? 'signing.form.fromApp' : 'signing.form.validity',
        )}
      />
      {(method !== 'totp' || error?.code === 'code_expired') && (
        <ActionButton {...askAgain} variant="quiet" onPress={startOver} />
      )}
    </Sheet>
  );
}
