import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import type { MimeType } from '../../types/records';
import CannotDisplay from './CannotDisplay';
import ImageReader from './ImageReader';
import PdfReader from './PdfReader';

type Props = {
  uri: string;
  mimeType: MimeType;
  label: string;
  /** Shown in place of a file that cannot be drawn. */
  failureText: string;
};

/** Shows a stored file, and fills its parent. */
export default function FilePreview({
  uri,
  mimeType,
  label,
  failureText,
}: Props) {
  const styles = useThemedStyles(makeStyles);
  const [failedUri, setFailedUri] = useState<string>();
  const onFail = useCallback(() => setFailedUri(uri), [uri]);
  const Reader = mimeType === 'application/pdf' ? PdfReader : ImageReader;

  return (
    <View style={styles.preview}>
      {failedUri === uri ? (
        <CannotDisplay message={failureText} />
      ) : (
        <Reader key={uri} uri={uri} label={label} onFail={onFail} />
      )}
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    preview: { flex: 1, overflow: 'hidden', backgroundColor: colors.outline },
  });
