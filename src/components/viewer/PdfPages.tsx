import { memo, useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PdfProps, PdfRef } from 'react-native-pdf';
import { THUMBNAIL_SIZE, type PdfPagesProps } from './pdfContract';
import { MAX_ZOOM, MIN_ZOOM } from './zoom';

/** Metro does not defer a default import, so it would load the renderer at start. */
function Pdf(props: PdfProps & { ref?: Ref<PdfRef> }) {
  const Renderer: typeof import('react-native-pdf').default =
    require('react-native-pdf').default;
  return <Renderer {...props} />;
}

const FIT_WIDTH = 0;

const SHARED_PROPS = {
  // Android keeps one pair of pinch limits for all instances, so thumbnails must repeat them.
  minScale: MIN_ZOOM,
  maxScale: MAX_ZOOM,
  renderActivityIndicator: () => <></>,
};

/** The library has no thumbnails: each of these opens the whole document, so few may be mounted. */
const Thumbnail = memo(({ uri, page }: { uri: string; page: number }) => (
  <Pdf
    {...SHARED_PROPS}
    source={{ uri }}
    page={page}
    singlePage
    spacing={0}
    style={styles.thumbnail}
  />
));

function thumbnailsOf(uri: string) {
  return (page: number) => <Thumbnail uri={uri} page={page} />;
}

function PdfPages({ ref, uri, label, onOpen, onPage, onFail }: PdfPagesProps) {
  const view = useRef<PdfRef>(null);

  // Android reloads the document when a prop changes, so the page is never one.
  useImperativeHandle(
    ref,
    () => ({ showPage: page => view.current?.setPage(page) }),
    [],
  );

  return (
    <View aria-label={label} style={StyleSheet.absoluteFill}>
      <Pdf
        {...SHARED_PROPS}
        ref={view}
        source={{ uri }}
        fitPolicy={FIT_WIDTH}
        style={styles.pages}
        onLoadComplete={pageCount =>
          onOpen({
            pageCount,
            drawThumbnail: thumbnailsOf(uri),
          })
        }
        onPageChanged={page => onPage(page)}
        onError={() => onFail()}
      />
    </View>
  );
}

export default memo(PdfPages);

const styles = StyleSheet.create({
  // Without a size of its own the view can stay blank and report nothing.
  pages: { width: '100%', height: '100%', backgroundColor: 'transparent' },
  thumbnail: { ...THUMBNAIL_SIZE, backgroundColor: 'transparent' },
});
