import type {Center} from '@sanh/common/directory/models';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PickField} from '../../Components/forms/PickField';
import type {FieldProps} from '../../Components/forms/useField';
import {useCenterOptions} from '../../Hooks/Directory/useCenterOptions';
import {useMyCenters} from '../../Hooks/Directory/useCenters';
import {useDirectoryStatus} from '../../Hooks/Directory/useDirectoryStatus';

interface Props<Values extends FieldValues> extends Omit<
  FieldProps<Values>,
  'label'
> {
  label?: string;
  placeholder?: string;
  /** What to offer in place of the centers that the user manages. */
  centers?: readonly Center[];
  onChange?: (centerId: string | null) => void;
}

export function CenterField<Values extends FieldValues>({
  centers,
  ...props
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const managed = useMyCenters();
  const options = useCenterOptions(centers ?? managed);
  const status = useDirectoryStatus();

  return (
    <PickField
      label={t('search.center')}
      icon="office-building-outline"
      options={options}
      query={status}
      {...props}
    />
  );
}
