import type {ReactElement} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {HeaderAction} from '../../../Components/controls/HeaderAction';
import {Callout} from '../../../Components/feedback/Callout';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {useDiscardGuard} from '../../../Components/forms/useDiscardGuard';
import {useField} from '../../../Components/forms/useField';
import {Row} from '../../../Components/layout/Row';
import {space} from '../../../Components/theme/tokens';
import {useDraft} from '../../../Hooks/useDraft';
import {useEnqueue} from '../../../Hooks/useOutbox';
import type {LocalFile} from '../../../Models/Device';
import {threadKey, type Address} from '../../../Services/Outbox/entry';
import {PhotoPrompts} from '../../Shared/Photos/PhotoPrompts';
import {PickedPhoto} from '../../Shared/Photos/PickedPhoto';
import {usePhotoPicker} from '../../Shared/Photos/usePhotoPicker';
import {useTemporaryPhotos} from '../../Shared/Photos/useTemporaryPhotos';
import {GrowingInput} from './GrowingInput';
import {messageForm} from './messageForm';

interface Props {
  address: Address;
  onQueued: () => void;
}

export function Composer({address, onQueued}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useCheckedForm(messageForm, {body: '', photos: []});
  const {control} = form;
  const field = useField({form, name: 'body', label: t('messages.message')});
  const [text, photos = []] = useWatch({control, name: ['body', 'photos']});
  const {errors} = useFormState({control});
  const error = field.frame.error ?? errors.root?.message;
  const enqueue = useEnqueue(form);
  const picker = usePhotoPicker(1, setPhotos);
  useTemporaryPhotos(photos);
  useDraft(`message/${threadKey(address)}`, form);
  useDiscardGuard(form);

  function setPhotos(picked: LocalFile[]): void {
    form.setValue('photos', picked, {shouldDirty: true});
  }

  const send = form.submit(async ({body}) => {
    if (!(await enqueue({kind: 'message', to: address, body}, photos))) {
      return false;
    }
    form.reset();
    onQueued();
    return true;
  });

  return (
    <>
      {!!error && <Callout tone="danger" message={error} />}
      <PhotoPrompts picker={picker} />
      {photos[0] && (
        <PickedPhoto
          photo={photos[0]}
          number={1}
          onRemove={() => setPhotos([])}
        />
      )}
      <Row gap="xxs" align="flex-end" style={styles.bar}>
        <HeaderAction
          icon="camera-plus-outline"
          label={t('photos.add')}
          disabled={photos.length > 0}
          onPress={picker.open}
        />
        <GrowingInput
          label={field.frame.label}
          placeholder={t('messages.placeholder')}
          value={text}
          onChangeText={field.onChange}
        />
        <HeaderAction
          icon="send"
          label={t('general.send')}
          disabled={!text.trim() && photos.length === 0}
          onPress={send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {marginHorizontal: -space.md, marginBottom: -space.xs},
});
