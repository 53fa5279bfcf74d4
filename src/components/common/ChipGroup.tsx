import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import Chip from './Chip';

type Props<V> = {
  label: string;
  options: readonly { value: V; label: string }[];
  value: V | null;
  onChange: (value: V) => void;
  /** Gets the first chip. */
  ref?: Ref<View>;
};

/** One choice among a few, as radios. */
export default function ChipGroup<V extends string>({
  label,
  options,
  value,
  onChange,
  ref,
}: Props<V>) {
  const styles = useThemedStyles(makeStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => (
        <Chip
          key={option.value}
          ref={index === 0 ? ref : undefined}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  });
