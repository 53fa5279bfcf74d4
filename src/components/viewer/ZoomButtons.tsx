import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import IconButton from '../common/IconButton';
import { floatingLook } from './floating';
import { MAX_ZOOM, MIN_ZOOM, ZOOM_STEP } from './zoom';

type Props = { zoom: number; onZoomBy(factor: number): void };

/** Zoom for those who cannot pinch. Floats in the corner of its parent. */
export default function ZoomButtons({ zoom, onZoomBy }: Props) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  return (
    <View style={styles.buttons}>
      <IconButton
        glyph={ZoomOut}
        label={t('viewer.zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => onZoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        glyph={ZoomIn}
        label={t('viewer.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoomBy(ZOOM_STEP)}
      />
    </View>
  );
}

const makeStyles = (theme: Theme) =>
  StyleSheet.create({
    buttons: {
      position: 'absolute',
      right: theme.space.xxl,
      bottom: theme.space.sm,
      flexDirection: 'row',
      borderRadius: theme.radius.pill,
      ...floatingLook(theme),
    },
  });
