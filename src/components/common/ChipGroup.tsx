import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import Tappable from './Tappable';
import Typography from './Typography';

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
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            ref={index === 0 ? ref : undefined}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, chosen && styles.chosen]}>
              <Typography variant="chip" color={chosen ? 'onAccent' : 'ink'}>
                {option.label}
              </Typography>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const makeStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
    target: {
      justifyContent: 'center',
      maxWidth: '100%',
      paddingVertical: space.xs,
    },
    chip: {
      alignItems: 'center',
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.section,
      borderWidth: 1,
      borderColor: colors.accentOutline,
      backgroundColor: colors.surface,
    },
    chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
