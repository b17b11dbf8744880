import {useState, type ReactElement} from 'react';
import {Image, StyleSheet, View, type ImageStyle} from 'react-native';
import {Tappable} from '../../../Components/controls/Tappable';
import {Sheet} from '../../../Components/layout/Sheet';
import type {LocalFile} from '../../../Models/Device';
import {StoredImage} from '../StoredImage';

interface Props {
  /** Its URL on the server, or a file that is not sent yet. */
  photo: string | LocalFile;
  label: string;
  /** Its size and corners. */
  style: ImageStyle;
}

/** A photo that fills the screen when tapped. */
export function PhotoThumbnail({photo, label, style}: Props): ReactElement {
  const [enlarged, setEnlarged] = useState(false);

  function draw(
    resizeMode: 'cover' | 'contain',
    frame: ImageStyle,
  ): ReactElement {
    return typeof photo === 'string' ? (
      <StoredImage
        url={photo}
        label={label}
        resizeMode={resizeMode}
        style={frame}
      />
    ) : (
      <Image source={{uri: photo.uri}} resizeMode={resizeMode} style={frame} />
    );
  }

  return (
    <>
      <Tappable aria-label={label} onPress={() => setEnlarged(true)}>
        {draw('cover', style)}
      </Tappable>
      <Sheet
        tall
        scroll={false}
        visible={enlarged}
        title={label}
        onClose={() => setEnlarged(false)}>
        <View style={styles.stage}>{draw('contain', styles.whole)}</View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1},
  whole: {width: '100%', height: '100%'},
});
