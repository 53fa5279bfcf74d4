import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/common/Button';
import HeroBanner from '../../components/common/HeroBanner';
import { showDate } from '../../rules/calendar';
import type { Tally } from '../../rules/status';
import { useWallet } from '../../store/hooks';
import { selectTally, selectToday } from '../../store/selectors/documents';
import { useThemedStyles, type Theme } from '../../theme';
import type { TabProps } from '../../types/routes';
import CountTile from './CountTile';

const COUNTED = ['expiring', 'expired', 'file_missing'] as const;

/** Says that all is in date only when every document is valid. */
function headline(t: TFunction, tally: Tally): string {
  const count = COUNTED.reduce((sum, status) => sum + tally[status], 0);
  if (count > 0) {
    return t('home.headline.attention', { count });
  }
  if (tally.no_expiry > 0) {
    return t('home.headline.unconfirmed', { count: tally.no_expiry });
  }
  return t(tally.valid > 0 ? 'home.headline.clear' : 'home.headline.empty');
}

export default function WalletHero() {
  const { t } = useTranslation();
  const navigation = useNavigation<TabProps<'Home'>['navigation']>();
  const styles = useThemedStyles(makeStyles);
  const today = useWallet(selectToday);
  const tally = useWallet(selectTally);
  return (
    <HeroBanner
      eyebrow={t('home.eyebrow', { date: showDate(today) })}
      title={headline(t, tally)}
    >
      <View style={styles.tiles}>
        {COUNTED.map(filter => (
          <CountTile
            key={filter}
            status={filter}
            count={tally[filter]}
            onPress={() => navigation.navigate('Documents', { filter })}
          />
        ))}
      </View>
      <Button
        kind="banner"
        glyph={ScanLine}
        label={t('control.title')}
        onPress={() => navigation.navigate('ControlMode')}
      />
    </HeroBanner>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  });
