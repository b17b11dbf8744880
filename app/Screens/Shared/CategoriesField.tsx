import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MultiPickField} from '../../Components/forms/MultiPickField';
import type {FieldProps} from '../../Components/forms/useField';
import {useCategoryOptions} from '../../Hooks/Directory/useCategories';
import {useDirectoryStatus} from '../../Hooks/Directory/useDirectoryStatus';

interface Props<Values extends FieldValues> extends Omit<
  FieldProps<Values>,
  'label'
> {
  label?: string;
  placeholder?: string;
}

export function CategoriesField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const {t} = useTranslation();
  const options = useCategoryOptions();
  const status = useDirectoryStatus();

  return (
    <MultiPickField
      label={t('search.categories')}
      icon="shape-outline"
      options={options}
      query={status}
      {...props}
    />
  );
}
