import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import Waiting from '../common/Waiting';

/** Lies over a renderer until it has read the file. */
export default function OpeningCover() {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Waiting label={t('viewer.opening')} />
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({ cover: { backgroundColor: colors.raised } });
