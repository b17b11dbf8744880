import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Tappable} from '../../../Components/controls/Tappable';
import {Glyph} from '../../../Components/display/Glyph';
import {usePalette} from '../../../Components/theme/palette';
import {radius, space, TARGET} from '../../../Components/theme/tokens';
import type {LocalFile} from '../../../Models/Device';

interface Props {
  photo: LocalFile;
  /** Its place among the form's photos, from 1. */
  number: number;
  onRemove: () => void;
}

export const photoTile = {width: 92, height: 92, borderRadius: radius.md};

export function PickedPhoto({photo, number, onRemove}: Props): ReactElement {
  const {t} = useTranslation();
  const {field, surface} = usePalette();
  return (
    <View style={[photoTile, {backgroundColor: field}]}>
      <Image
        accessibilityLabel={t('photos.numbered', {number})}
        source={{uri: photo.uri}}
        style={photoTile}
      />
      <Tappable
        aria-label={t('photos.remove', {number})}
        onPress={onRemove}
        style={styles.corner}>
        <View style={[styles.cross, {backgroundColor: surface}]}>
          <Glyph name="close" tone="default" size={18} />
        </View>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: 0,
    width: TARGET,
    height: TARGET,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: {padding: space.xs, borderRadius: radius.pill},
});
