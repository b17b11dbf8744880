import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MultiPickField} from '../../Components/forms/MultiPickField';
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
}

/** Any number of the centers that the user manages. */
export function CentersField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const {t} = useTranslation();
  const options = useCenterOptions(useMyCenters());
  const status = useDirectoryStatus();

  return (
    <MultiPickField
      label={t('search.centers')}
      icon="office-building-outline"
      options={options}
      query={status}
      {...props}
    />
  );
}
