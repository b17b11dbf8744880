import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Glyph} from '../../Components/display/Glyph';
import {usePalette} from '../../Components/theme/palette';
import {useFileQuery} from '../../Services/fileService';

interface Props {
  url: string;
  label: string;
  /** Gives the image its size and corners. */
  style: StyleProp<ViewStyle>;
  resizeMode?: 'cover' | 'contain';
}

/** A picture on the server, fetched as the signed-in user. */
export function StoredImage({
  url,
  label,
  style,
  resizeMode = 'cover',
}: Props): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {currentData: file, isError} = useFileQuery(url);

  return (
    <View
      accessible
      role="img"
      aria-label={isError ? t('shell.imageUnavailable') : label}
      style={[styles.frame, {backgroundColor: palette.field}, style]}>
      {file && (
        <Image
          source={{uri: file.uri}}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isError && <Glyph name="image-off-outline" color={palette.muted} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
