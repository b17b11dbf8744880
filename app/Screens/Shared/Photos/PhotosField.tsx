import {useEffect, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import {Tappable} from '../../../Components/controls/Tappable';
import {Glyph} from '../../../Components/display/Glyph';
import {Typography} from '../../../Components/display/Typography';
import {FieldFrame} from '../../../Components/forms/FieldFrame';
import {useField, type FieldProps} from '../../../Components/forms/useField';
import {Row} from '../../../Components/layout/Row';
import {usePalette} from '../../../Components/theme/palette';
import {space} from '../../../Components/theme/tokens';
import type {LocalFile} from '../../../Models/Device';
import {PhotoPrompts} from './PhotoPrompts';
import {photoTile, PickedPhoto} from './PickedPhoto';
import {usePhotoPicker} from './usePhotoPicker';
import {useTemporaryPhotos} from './useTemporaryPhotos';

interface Props<Values extends FieldValues> extends Omit<
  FieldProps<Values>,
  'icon' | 'disabled'
> {
  limit: number;
}

/** The field's value, for a form's schema. Its files last until the form is left. */
export const pickedPhotos = z.array(z.custom<LocalFile>()).default([]);

export function PhotosField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const {form, name, limit} = props;
  const {t} = useTranslation();
  const {wash} = usePalette().tones.primary;
  const {value, onChange, frame} = useField(props);
  const photos = pickedPhotos.parse(value);
  const room = limit - photos.length;
  const picker = usePhotoPicker(room, more => onChange([...photos, ...more]));
  useTemporaryPhotos(photos);

  useEffect(() => {
    if (picker.problem) form.shown.get(name)?.reveal();
  }, [form, name, picker.problem]);

  return (
    <FieldFrame {...frame}>
      <Row gap="sm" wrap>
        {photos.map((photo, index) => (
          <PickedPhoto
            key={index}
            photo={photo}
            number={index + 1}
            onRemove={() => onChange(photos.filter(other => other !== photo))}
          />
        ))}
        {room > 0 && (
          <Tappable
            onPress={picker.open}
            style={[photoTile, styles.add, {backgroundColor: wash}]}>
            <Glyph name="camera-plus-outline" tone="primary" size={26} />
            <Typography variant="label" tone="primary" centered>
              {t('photos.add')}
            </Typography>
          </Tappable>
        )}
      </Row>
      <PhotoPrompts picker={picker} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  add: {alignItems: 'center', justifyContent: 'center', gap: space.xs},
});
