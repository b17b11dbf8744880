import {unitEndpoints} from '@sanh/common/directory/editingEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../Components/forms/TextField';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {Sheet} from '../../../Components/layout/Sheet';
import {useCreateUnitMutation} from '../../../Services/directoryService';
import {SaveButton} from '../parts/SaveButton';

interface Props {
  centerId: string;
  onClose: () => void;
}

export function UnitSheet({centerId, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const [create] = useCreateUnitMutation();
  const form = useCheckedForm(unitEndpoints.create.input, {centerId, code: ''});

  return (
    <Sheet
      visible
      title={t('directory.units.add')}
      form={form}
      onClose={onClose}
      footer={
        <SaveButton
          form={form}
          onSave={values => create(values).unwrap().then(onClose)}
        />
      }>
      <TextField
        form={form}
        name="code"
        label={t('directory.units.code')}
        placeholder="L1-05"
        icon="pound"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
