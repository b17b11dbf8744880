import * as field from '@sanh/common/api/fields';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Typography} from '../display/Typography';
import {Sheet} from '../layout/Sheet';
import {SubmitButton} from './SubmitButton';
import {TextField} from './TextField';
import {useCheckedForm} from './useCheckedForm';

interface Props {
  visible: boolean;
  title: string;
  /** What will happen, and who will read the reason. */
  message?: string;
  /** The field's label; "Reason" unless given. */
  label?: string;
  /** The button's label. */
  action: string;
  danger?: boolean;
  /** The sheet closes once this resolves, and shows what it throws. */
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

const schema = z.object({reason: field.reason});

export function ReasonSheet({
  visible,
  title,
  message,
  label,
  action,
  danger,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useCheckedForm(schema, {reason: ''});

  function close(): void {
    form.reset();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      form={form}
      onClose={close}
      footer={
        <SubmitButton
          form={form}
          label={action}
          variant={danger ? 'danger' : 'primary'}
          onSubmit={({reason}) => onSubmit(reason).then(close)}
        />
      }>
      {!!message && <Typography tone="muted">{message}</Typography>}
      <TextField
        form={form}
        name="reason"
        label={label ?? t('general.reason')}
        icon="text"
        multiline
      />
    </Sheet>
  );
}
