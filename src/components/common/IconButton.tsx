import { StyleSheet } from 'react-native';
import LineIcon, { type Glyph } from './LineIcon';
import Tappable from './Tappable';

type Props = {
  glyph: Glyph;
  label: string;
  onPress: () => void;
  disabled?: boolean;
};

export default function IconButton({ glyph, label, onPress, disabled }: Props) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <LineIcon
        glyph={glyph}
        size={24}
        color={disabled ? 'inkMuted' : 'accentInk'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
