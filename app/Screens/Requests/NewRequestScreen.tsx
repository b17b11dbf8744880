import {
  MAX_REQUEST_PHOTOS,
  requestCategory,
  requestPriority,
} from '@sanh/common/requests/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../Components/forms/ChoiceField';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {TextField} from '../../Components/forms/TextField';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {useDiscardGuard} from '../../Components/forms/useDiscardGuard';
import {Page} from '../../Components/layout/Page';
import {useDraft} from '../../Hooks/useDraft';
import {useEnqueue, useOutgoing} from '../../Hooks/useOutbox';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {PhotosField} from '../Shared/Photos/PhotosField';
import {categoryIcons} from './looks';
import {PlaceFields} from './PlaceFields';
import {requestForm, type CheckedRequest} from './requestForm';

export function NewRequestScreen({
  navigation,
  route,
}: ScreenProps<'NewRequest'>): ReactElement {
  const {t} = useTranslation();
  const {localId} = route.params;
  const failed = useOutgoing('request').find(item => item.localId === localId);
  const form = useCheckedForm(requestForm, {
    unitCode: '',
    priority: 'normal',
    description: '',
    ...failed?.content,
    photos: failed?.photos.map(({file}) => file) ?? [],
  });
  const enqueue = useEnqueue(form, failed);
  useDraft(`request/${localId ?? 'new'}`, form);
  useDiscardGuard(form);

  async function send({photos, ...fields}: CheckedRequest): Promise<boolean> {
    const queued = await enqueue({kind: 'request', ...fields}, photos);
    if (queued) navigation.goBack();
    return queued;
  }

  return (
    <Page
      plain
      footer={
        <SubmitButton
          form={form}
          label={t(failed ? 'outbox.sendAgain' : 'requests.send')}
          onSubmit={send}
        />
      }>
      <PlaceFields form={form} />
      <ChoiceField
        form={form}
        name="category"
        label={t('requests.category')}
        options={requestCategory.options.map(value => ({
          value,
          label: t(`requests.categories.${value}`),
          icon: categoryIcons[value],
        }))}
      />
      <ChoiceField
        form={form}
        name="priority"
        label={t('requests.priority')}
        options={requestPriority.options.map(value => ({
          value,
          label: t(`requests.priorities.${value}`),
        }))}
      />
      <TextField
        form={form}
        name="description"
        label={t('requests.description')}
        placeholder={t('requests.descriptionHint')}
        icon="text"
        multiline
      />
      <PhotosField
        form={form}
        name="photos"
        label={t('requests.photos', {limit: MAX_REQUEST_PHOTOS})}
        limit={MAX_REQUEST_PHOTOS}
        optional
      />
    </Page>
  );
}
