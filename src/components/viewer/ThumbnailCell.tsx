import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import Tappable from '../common/Tappable';
import Typography from '../common/Typography';
import { THUMBNAIL_SIZE, type OpenPdf } from './pdfContract';

type Props = {
  page: number;
  current: boolean;
  draw?: OpenPdf['drawThumbnail'];
  onChoose(page: number): void;
};

export const CELL_WIDTH = 60;

/** A phone has no "current" state, and a browser allows no "selected" on a button. */
const CURRENT_STATE = Platform.OS === 'web' ? 'aria-current' : 'aria-selected';

function ThumbnailCell({ page, current, draw, onChoose }: Props) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  return (
    <Tappable
      aria-label={t('viewer.goToPage', { page })}
      {...{ [CURRENT_STATE]: current }}
      onPress={() => onChoose(page)}
      style={styles.cell}
    >
      <View aria-hidden style={[styles.frame, current && styles.currentFrame]}>
        <View style={styles.sheet}>{draw?.(page)}</View>
        <Typography
          variant="badge"
          color={current ? 'onAccent' : 'ink'}
          maxFontSizeMultiplier={1.5}
          numberOfLines={1}
          style={[styles.number, current && styles.currentNumber]}
        >
          {page}
        </Typography>
      </View>
    </Tappable>
  );
}

export default memo(ThumbnailCell);

const makeStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    cell: { width: CELL_WIDTH, alignItems: 'center', paddingVertical: 6 },
    frame: {
      overflow: 'hidden',
      borderRadius: 6,
      borderWidth: 2,
      borderColor: colors.outline,
      pointerEvents: 'none',
    },
    currentFrame: { borderColor: colors.accent },
    // Paper is white in both themes.
    sheet: { ...THUMBNAIL_SIZE, backgroundColor: 'white' },
    number: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      paddingHorizontal: space.xs,
      borderTopLeftRadius: space.xs,
      backgroundColor: colors.raised,
    },
    currentNumber: { backgroundColor: colors.accent },
  });
