import {isWithin, parentsOf} from '@sanh/common/directory/categoryTree';
import {categoryInput, typedKeywords} from '@sanh/common/directory/inputs';
import type {Category} from '@sanh/common/directory/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {PickField} from '../../../Components/forms/PickField';
import {TextField} from '../../../Components/forms/TextField';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {Sheet} from '../../../Components/layout/Sheet';
import {
  useCategories,
  useCategoryOptions,
} from '../../../Hooks/Directory/useCategories';
import {useFormat} from '../../../Locales/useFormat';
import {
  useCreateCategoryMutation,
  useRemoveCategoryMutation,
  useUpdateCategoryMutation,
} from '../../../Services/directoryService';
import {RemoveButton} from '../parts/RemoveButton';
import {SaveButton} from '../parts/SaveButton';

interface Props {
  category?: Category;
  onClose: () => void;
}

const schema = categoryInput.extend({
  keywordsVi: typedKeywords,
  keywordsEn: typedKeywords,
});

export function CategorySheet({category, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const [create] = useCreateCategoryMutation();
  const [update] = useUpdateCategoryMutation();
  const [remove] = useRemoveCategoryMutation();
  const parentOf = parentsOf(useCategories());
  const parents = useCategoryOptions().filter(
    ({value}) => !category || !isWithin(value, category.id, parentOf),
  );
  const form = useCheckedForm(schema, {
    ...(category ?? {code: '', nameVi: '', nameEn: '', parentId: null}),
    keywordsVi: category?.keywordsVi.join(', ') ?? '',
    keywordsEn: category?.keywordsEn.join(', ') ?? '',
  });

  async function save(values: z.output<typeof schema>): Promise<void> {
    await (
      category ? update({...values, id: category.id}) : create(values)
    ).unwrap();
    onClose();
  }

  return (
    <Sheet
      visible
      title={t(
        category ? 'directory.categories.edit' : 'directory.categories.add',
      )}
      form={form}
      onClose={onClose}
      footer={<SaveButton form={form} onSave={save} />}>
      <TextField
        form={form}
        name="nameVi"
        label={t('directory.categories.nameVi')}
        icon="shape-outline"
      />
      <TextField
        form={form}
        name="nameEn"
        label={t('directory.categories.nameEn')}
        icon="translate"
      />
      <TextField
        form={form}
        name="code"
        label={t('directory.code')}
        hint={t('directory.categories.codeHint')}
        icon="pound"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PickField
        optional
        form={form}
        name="parentId"
        label={t('directory.categories.parent')}
        placeholder={t('general.none')}
        icon="file-tree-outline"
        options={parents}
      />
      {(['keywordsVi', 'keywordsEn'] as const).map(name => (
        <TextField
          key={name}
          optional
          multiline
          form={form}
          name={name}
          label={t(`directory.categories.${name}`)}
          hint={t(`directory.categories.${name}Hint`)}
          icon="magnify"
          autoCapitalize="none"
        />
      ))}
      {category && (
        <RemoveButton
          label={t('directory.categories.remove')}
          name={format.pick(category, 'name')}
          remove={() => remove({id: category.id}).unwrap()}
          onRemoved={onClose}
        />
      )}
    </Sheet>
  );
}
