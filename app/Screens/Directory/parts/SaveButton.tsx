import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../Components/feedback/useToast';
import {SubmitButton} from '../../../Components/forms/SubmitButton';
import type {CheckedForm} from '../../../Components/forms/useCheckedForm';
import {useOnline} from '../../../Hooks/useOnline';

interface Props<Values extends FieldValues, Output> {
  form: CheckedForm<Values, Output>;
  onSave: (values: NoInfer<Output>) => Promise<void>;
  disabled?: boolean;
}

export function SaveButton<Values extends FieldValues, Output>({
  form,
  onSave,
  disabled,
}: Props<Values, Output>): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  return (
    <SubmitButton
      form={form}
      label={t('general.save')}
      disabled={!useOnline() || disabled}
      onSubmit={async values => {
        await onSave(values);
        toast(t('general.saved'));
      }}
    />
  );
}
