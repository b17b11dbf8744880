import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {SubmitButton} from '../../../Components/forms/SubmitButton';
import {TextField} from '../../../Components/forms/TextField';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {Sheet} from '../../../Components/layout/Sheet';
import {useEnqueue} from '../../../Hooks/useOutbox';
import type {MessageContent, OutboxItem} from '../../../Services/Outbox/entry';
import {FailedItemActions} from '../../Shared/FailedItemActions';
import {PhotosField} from '../../Shared/Photos/PhotosField';
import {messageForm} from './messageForm';

interface Props {
  item: OutboxItem<MessageContent>;
}

export function FailedMessage({item}: Props): ReactElement {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  const form = useCheckedForm(messageForm);
  const enqueue = useEnqueue(form, item);

  function edit(): void {
    form.reset({
      body: item.content.body,
      photos: item.photos.map(({file}) => file),
    });
    setEditing(true);
  }

  async function send({
    body,
    photos,
  }: z.output<typeof messageForm>): Promise<boolean> {
    const queued = await enqueue({...item.content, body}, photos);
    setEditing(!queued);
    return queued;
  }

  return (
    <>
      <FailedItemActions item={item} onEdit={edit} />
      <Sheet
        visible={editing}
        title={t('messages.edit')}
        form={form}
        onClose={() => setEditing(false)}
        footer={
          <SubmitButton
            form={form}
            label={t('outbox.sendAgain')}
            onSubmit={send}
          />
        }>
        <TextField
          form={form}
          name="body"
          label={t('messages.message')}
          icon="text"
          multiline
        />
        <PhotosField
          form={form}
          name="photos"
          label={t('photos.photo')}
          limit={1}
          optional
        />
      </Sheet>
    </>
  );
}
