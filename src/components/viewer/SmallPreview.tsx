import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import LineIcon from '../common/LineIcon';
import Typography from '../common/Typography';
import PdfFirstPage from './PdfFirstPage';

type Props = {
  uri: string | null | undefined;
  isPdf: boolean;
  failed: boolean;
  onFail(): void;
};

export default function SmallPreview({ uri, isPdf, failed, onFail }: Props) {
  const { t } = useTranslation();
  if (failed) {
    return (
      <View style={styles.failure}>
        <LineIcon glyph={FileQuestionMark} size={20} />
        <Typography variant="badge" maxFontSizeMultiplier={1.2} centered>
          {t('viewer.cannotDisplayShort')}
        </Typography>
      </View>
    );
  }
  return uri ? (
    <View aria-hidden style={styles.paper}>
      {isPdf ? (
        <PdfFirstPage uri={uri} onFail={onFail} />
      ) : (
        <Image
          testID="picture-preview"
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={styles.picture}
          onError={onFail}
        />
      )}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  // Paper is white in both themes.
  paper: { flex: 1, backgroundColor: 'white', pointerEvents: 'none' },
  picture: { width: '100%', height: '100%' },
});
