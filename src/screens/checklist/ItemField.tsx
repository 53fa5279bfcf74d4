import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/common/IconButton';
import FormText from '../../components/form/FormText';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';

type Props = {
  index: number;
  last: boolean;
  onMove: (to: number) => void;
  onRemove: () => void;
};

/** One item's text. Its buttons share the label's line, or go underneath when text is large. */
export default function ItemField({ index, last, onMove, onRemove }: Props) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const stacked = useLargeText();
  const place = { number: index + 1 };
  return (
    <View style={!stacked && styles.roomAbove}>
      <FormText
        name={`items.${index}.text`}
        next={last ? undefined : `items.${index + 1}.text`}
        required
        label={t('checklist.editor.item', place)}
      />
      <View style={[styles.buttons, !stacked && styles.besideLabel]}>
        <IconButton
          glyph={ArrowUp}
          label={t('checklist.editor.moveUp', place)}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          glyph={ArrowDown}
          label={t('checklist.editor.moveDown', place)}
          disabled={last}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          glyph={Trash}
          label={t('checklist.editor.removeItem', place)}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    // With the label, as high as a button, so that no button lies over the text box.
    roomAbove: { paddingTop: space.xl, marginTop: -space.sm },
    buttons: { flexDirection: 'row', justifyContent: 'flex-end' },
    besideLabel: { position: 'absolute', top: 0, right: 0 },
  });
