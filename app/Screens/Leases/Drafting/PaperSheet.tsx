import type {Lease} from '@sanh/common/leases/models';
import {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {Typography} from '../../../Components/display/Typography';
import {DateField} from '../../../Components/forms/DateField';
import {FieldFrame} from '../../../Components/forms/FieldFrame';
import {SubmitButton} from '../../../Components/forms/SubmitButton';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {useField} from '../../../Components/forms/useField';
import {Sheet} from '../../../Components/layout/Sheet';
import {useFailureText} from '../../../Locales/useFailureText';
import {useRecordPaperLeaseMutation} from '../../../Services/signingService';
import {usePdfUpload} from './usePdfUpload';

interface Props {
  lease: Lease;
  onClose: () => void;
}

export function PaperSheet({
  lease: {id, version},
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const failureText = useFailureText();
  const [record] = useRecordPaperLeaseMutation();
  const {pickAndUpload, uploading} = usePdfUpload();
  const [scanName, setScanName] = useState<string>();
  const form = useCheckedForm(signingEndpoints.recordPaper.input, {
    id,
    version,
  });
  const scan = useField({form, name: 'scanUrl', label: t('leases.paper.scan')});

  async function chooseScan(): Promise<void> {
    try {
      const file = await pickAndUpload();
      if (!file) return;
      form.clearErrors('scanUrl');
      scan.onChange(file.url);
      setScanName(file.name);
    } catch (error) {
      form.setError('scanUrl', {message: failureText(error)});
    }
  }

  return (
    <Sheet
      visible
      title={t('leases.paper.title')}
      form={form}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('leases.paper.confirm')}
          disabled={uploading}
          onSubmit={input => record(input).unwrap().then(onClose)}
        />
      }>
      <Typography tone="muted">{t('leases.paper.explanation')}</Typography>
      <FieldFrame {...scan.frame}>
        <ActionButton
          variant="secondary"
          icon={scanName ? 'file-check-outline' : 'upload-outline'}
          label={scanName ?? t('leases.paper.choose')}
          busy={uploading}
          onPress={chooseScan}
        />
      </FieldFrame>
      <DateField
        form={form}
        name="signedOn"
        label={t('leases.paper.signedOn')}
      />
    </Sheet>
  );
}
