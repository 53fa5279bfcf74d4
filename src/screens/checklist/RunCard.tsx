import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import { useThemedStyles, type Theme } from '../../theme';
import type { ChecklistRun } from '../../types/records';
import { useRunWords } from './useRunWords';

type Props = { run: ChecklistRun; onOpen: (runId: string) => void };

function RunCard({ run, onOpen }: Props) {
  const styles = useThemedStyles(makeStyles);
  const wordsOf = useRunWords(run.templateId);
  const { drone, state, started, ticks } = wordsOf(run);
  return (
    <Panel onPress={() => onOpen(run.id)}>
      <View style={styles.line}>
        <Typography variant="strong">{drone}</Typography>
        <Typography
          variant="label"
          tone={run.completedAt === null ? 'warning' : 'good'}
        >
          {state}
        </Typography>
      </View>
      <View style={styles.line}>
        <Typography variant="meta" color="inkMuted">
          {started}
        </Typography>
        <Typography variant="meta" color="inkMuted">
          {ticks}
        </Typography>
      </View>
    </Panel>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: space.md,
      rowGap: space.xs,
    },
  });

export default memo(RunCard);
