import type { Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { PdfProps, PdfRef } from 'react-native-pdf';
import { MAX_ZOOM, MIN_ZOOM } from './zoom';

type Props = Omit<PdfProps, 'source'> & { uri: string; ref?: Ref<PdfRef> };

const noIndicator = () => <></>;

/** The phone's renderer, which fills its parent. Each one opens the whole document. */
export default function NativePdf({ uri, ...props }: Props) {
  // Metro does not defer a default import, so it would load the renderer at start.
  const Renderer: typeof import('react-native-pdf').default =
    require('react-native-pdf').default;
  return (
    <Renderer
      source={{ uri }}
      // Android keeps one pair of pinch limits for all renderers, so each must have the same.
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      renderActivityIndicator={noIndicator}
      style={styles.fill}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Without a size of its own the view can stay blank and report nothing.
  fill: { width: '100%', height: '100%', backgroundColor: 'transparent' },
});
