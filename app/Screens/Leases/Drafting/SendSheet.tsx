import {signingParty, type Lease} from '@sanh/common/leases/models';
import {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Typography} from '../../../Components/display/Typography';
import {useToast} from '../../../Components/feedback/useToast';
import {PickField} from '../../../Components/forms/PickField';
import {SubmitButton} from '../../../Components/forms/SubmitButton';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {Sheet} from '../../../Components/layout/Sheet';
import {
  useSendLeaseMutation,
  useSignersQuery,
} from '../../../Services/signingService';

interface Props {
  lease: Lease;
  onClose: () => void;
}

/** Sends the version that was on the screen when the sheet opened. */
export function SendSheet({
  lease: {id, version},
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const signers = useSignersQuery({id});
  const candidates = signers.currentData;
  const [send] = useSendLeaseMutation();
  const form = useCheckedForm(signingEndpoints.send.input, {id, version});

  useEffect(() => {
    for (const party of signingParty.options) {
      const [only, another] = candidates?.[party] ?? [];
      if (only && !another) form.setValue(`${party}SignerId`, only.id);
    }
  }, [candidates, form]);

  return (
    <Sheet
      visible
      title={t('leases.send.title')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('general.send')}
          onSubmit={async input => {
            await send(input).unwrap();
            onClose();
            toast(t('leases.send.done'));
          }}
        />
      }>
      <Typography tone="muted">{t('leases.send.explanation')}</Typography>
      {signingParty.options.map(party => (
        <PickField
          key={party}
          form={form}
          name={`${party}SignerId`}
          icon="account-edit-outline"
          label={t(`leases.send.${party}`)}
          query={signers}
          emptyHint={t('leases.send.noSigners')}
          options={(candidates?.[party] ?? []).map(signer => ({
            value: signer.id,
            label: signer.displayName,
            detail: signer.email,
          }))}
        />
      ))}
    </Sheet>
  );
}
