import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import type {Lease} from '@sanh/common/leases/models';
import {formatDate} from '@sanh/common/rules/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Typography} from '../../../Components/display/Typography';
import {DateField} from '../../../Components/forms/DateField';
import {SubmitButton} from '../../../Components/forms/SubmitButton';
import {TextField} from '../../../Components/forms/TextField';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {Sheet} from '../../../Components/layout/Sheet';
import {useTerminateLeaseMutation} from '../../../Services/leaseService';

interface Props {
  lease: Lease;
  onClose: () => void;
}

export function TerminateSheet({
  lease: {id, version, endDate},
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [terminate] = useTerminateLeaseMutation();
  const form = useCheckedForm(leaseEndpoints.terminate.input, {
    id,
    version,
    reason: '',
  });
  return (
    <Sheet
      visible
      title={t('leases.terminate.title')}
      form={form}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          label={t('leases.terminate.confirm')}
          onSubmit={input => terminate(input).unwrap().then(onClose)}
        />
      }>
      <Typography tone="muted">{t('leases.terminate.explanation')}</Typography>
      <DateField
        form={form}
        name="date"
        label={t('leases.terminate.lastDay')}
        hint={t('leases.terminate.latest', {date: formatDate(endDate)})}
      />
      <TextField
        form={form}
        name="reason"
        icon="text"
        label={t('general.reason')}
        multiline
      />
    </Sheet>
  );
}
