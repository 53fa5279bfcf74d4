import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { ScrollView, StyleSheet } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import LineIcon from '../common/LineIcon';
import Typography from '../common/Typography';

type Props = { message: string };

export default function CannotDisplay({ message }: Props) {
  const styles = useThemedStyles(makeStyles);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <LineIcon glyph={FileQuestionMark} size={40} />
      <Typography role="alert" variant="strong" centered>
        {message}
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
