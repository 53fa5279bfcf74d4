import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import LineIcon from '../common/LineIcon';
import Typography from '../common/Typography';

export default function CannotDisplay() {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <LineIcon glyph={FileQuestionMark} size={40} />
      <Typography role="alert" variant="strong" centered>
        {t('viewer.cannotDisplay')}
      </Typography>
    </ScrollView>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.md,
      padding: space.xl,
    },
  });
