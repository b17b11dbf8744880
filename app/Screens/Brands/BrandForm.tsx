import {brandEndpoints, type BrandCopy} from '@sanh/common/brands/endpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {TextField} from '../../Components/forms/TextField';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {useDiscardGuard} from '../../Components/forms/useDiscardGuard';
import {WeeklyHoursField} from '../../Components/hours/WeeklyHoursField';
import {Page} from '../../Components/layout/Page';
import {useDraft} from '../../Hooks/useDraft';
import {CategoriesField} from '../Shared/CategoriesField';
import {LogoField} from './LogoField';

interface Props {
  draftName: string;
  initial: BrandCopy;
  onSave: (copy: BrandCopy) => Promise<void>;
}

export function BrandForm({draftName, initial, onSave}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useCheckedForm(brandEndpoints.create.input, initial);
  useDraft(draftName, form);
  useDiscardGuard(form);

  return (
    <Page
      plain
      footer={
        <SubmitButton
          form={form}
          label={t('brands.submit')}
          onSubmit={onSave}
        />
      }>
      <TextField
        form={form}
        name="name"
        icon="tag-outline"
        label={t('brands.fields.name')}
      />
      <LogoField
        optional
        form={form}
        name="logoUrl"
        label={t('brands.fields.logoUrl')}
      />
      <CategoriesField form={form} name="categoryIds" />
      <TextField
        optional
        multiline
        form={form}
        name="description"
        icon="text"
        label={t('brands.fields.description')}
      />
      <WeeklyHoursField
        form={form}
        name="hours"
        label={t('brands.fields.hours')}
        emptyLabel={t('brands.centerHours')}
      />
    </Page>
  );
}
