import { StyleSheet, View } from 'react-native';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import { useWallet } from '../../store/hooks';
import { selectItemsOf } from '../../store/selectors/checklists';
import { useThemedStyles, type Theme } from '../../theme';
import type { ChecklistTemplate } from '../../types/records';

type Props = { template: ChecklistTemplate };

/** A checklist's name over its numbered items. */
export default function ChecklistOutline({ template }: Props) {
  const styles = useThemedStyles(makeStyles);
  const items = useWallet(state => selectItemsOf(state, template.id));
  return (
    <Panel>
      <Typography variant="title" heading={2}>
        {template.name}
      </Typography>
      {items.map(({ id, text }, index) => (
        <View key={id} accessible style={styles.item}>
          <Typography color="inkMuted" style={styles.number}>
            {index + 1}
          </Typography>
          <Typography style={styles.text}>{text}</Typography>
        </View>
      ))}
    </Panel>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    item: { flexDirection: 'row', gap: space.sm },
    number: {
      flexShrink: 0,
      minWidth: space.xl,
      fontVariant: ['tabular-nums'],
    },
    text: { flex: 1 },
  });
