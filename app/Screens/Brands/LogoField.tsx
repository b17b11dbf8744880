import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {HeaderAction} from '../../Components/controls/HeaderAction';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {FieldFrame} from '../../Components/forms/FieldFrame';
import {useField, type FieldProps} from '../../Components/forms/useField';
import {Row} from '../../Components/layout/Row';
import {useDevice} from '../../Hooks/useServices';
import type {LocalFile} from '../../Models/Device';
import {useUploadMutation} from '../../Services/fileService';
import {PhotoPrompts} from '../Shared/Photos/PhotoPrompts';
import {usePhotoPicker} from '../Shared/Photos/usePhotoPicker';
import {BrandLogo} from './BrandLogo';

/** Uploads the picture as soon as it is picked; the field's value is its URL. */
export function LogoField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const {files} = useDevice();
  const {value, onChange, frame} = useField(props);
  const url = typeof value === 'string' ? value : null;
  const [upload, {isLoading}] = useUploadMutation();

  async function replace(file: LocalFile): Promise<void> {
    await attempt(async () =>
      onChange((await upload({kind: 'photo', file}).unwrap()).url),
    );
    await files.remove(file);
  }
  const picker = usePhotoPicker(1, photos =>
    photos.forEach(photo => void replace(photo)),
  );

  return (
    <FieldFrame {...frame}>
      <Row>
        <BrandLogo url={url} size={72} />
        <ActionButton
          compact
          variant="secondary"
          label={t('brands.chooseLogo')}
          busy={isLoading}
          onPress={picker.open}
        />
        {!!url && (
          <HeaderAction
            icon="trash-can-outline"
            tone="danger"
            label={t('general.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      <PhotoPrompts picker={picker} />
    </FieldFrame>
  );
}
