import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import LineIcon from '../../components/common/LineIcon';
import Panel from '../../components/common/Panel';
import Tappable from '../../components/common/Tappable';
import Typography from '../../components/common/Typography';
import { useThemedStyles, type Theme } from '../../theme';
import type { LicenceNotice } from '../../types/licences';

type Props = {
  notice: LicenceNotice;
  /** Given while the card is open. */
  paragraphs?: string[];
  onPress: () => void;
};

export default function LicenceCard({ notice, paragraphs, onPress }: Props) {
  const styles = useThemedStyles(makeStyles);
  const open = paragraphs !== undefined;
  return (
    <Panel style={styles.card}>
      <Tappable aria-expanded={open} onPress={onPress} style={styles.head}>
        <View style={styles.words}>
          <Typography>{notice.name}</Typography>
          <Typography variant="meta" color="inkMuted">
            {[notice.version, notice.licence].filter(Boolean).join(' · ')}
          </Typography>
        </View>
        <LineIcon glyph={open ? ChevronUp : ChevronDown} size={18} />
      </Tappable>
      {/* A paragraph at a time, since iOS leaves a very tall text blank. */}
      {paragraphs?.map((paragraph, index) => (
        <Typography key={index} variant="meta" style={styles.paragraph}>
          {paragraph}
        </Typography>
      ))}
    </Panel>
  );
}

const makeStyles = ({ radius, space }: Theme) =>
  StyleSheet.create({
    card: { gap: 0, padding: 0, borderRadius: radius.group },
    head: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
    words: { flex: 1, gap: 2 },
    paragraph: { paddingHorizontal: space.lg, paddingBottom: space.md },
  });
