import { StyleSheet, View } from 'react-native';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import Typography from './Typography';

export type Fact = {
  label: string;
  value: string | null;
  mono?: boolean;
  wide?: boolean;
};

type Props = { facts: readonly Fact[] };

/** The longest serial or number that fits one column of a small phone. */
const COLUMN_CHARACTERS = 15;

const isWide = ({ value, mono, wide }: Fact) =>
  wide || (mono && (value?.length ?? 0) > COLUMN_CHARACTERS);

/** Labelled values in two columns. Facts without a value are left out. */
export default function FactGrid({ facts }: Props) {
  const styles = useThemedStyles(makeStyles);
  const largeText = useLargeText();
  const known = facts.filter(fact => fact.value !== null);
  if (known.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {known.map(fact => (
        <View
          key={fact.label}
          accessible
          style={[styles.fact, (largeText || isWide(fact)) && styles.wide]}
        >
          <Typography variant="meta" color="inkMuted">
            {fact.label}
          </Typography>
          <Typography variant="caption" mono={fact.mono}>
            {fact.value}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      rowGap: space.md,
    },
    fact: { width: '48%', gap: 2 },
    wide: { width: '100%' },
  });
