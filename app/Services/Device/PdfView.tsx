import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../../Models/Device';
import {fileUrlOf, pathOf} from './sandbox';

const FIT_WIDTH = 0;

/**
 * The native viewers report the page at their middle. In a viewer any taller
 * for its width, a last page in landscape could never be scrolled up to there.
 */
const MAX_HEIGHT_TO_WIDTH = 1.35;

export function PdfView({
  uri,
  onLoad,
  onPageShown,
  onError,
}: PdfViewProps): ReactElement {
  const maxHeight = useWindowDimensions().width * MAX_HEIGHT_TO_WIDTH;
  return (
    <Pdf
      key={uri}
      source={{uri: fileUrlOf(pathOf(uri))}}
      style={[styles.pages, {maxHeight}]}
      fitPolicy={FIT_WIDTH}
      // With paging on, iOS is known to drop page events.
      enablePaging={false}
      trustAllCerts={false}
      // A local file has no download to show the progress of.
      renderActivityIndicator={() => <></>}
      onLoadComplete={pageCount => {
        onLoad(pageCount);
        // A document of one page never changes page.
        onPageShown(1);
      }}
      onPageChanged={page => onPageShown(page)}
      onError={() => onError()}
    />
  );
}

const styles = StyleSheet.create({
  pages: {flex: 1},
});
