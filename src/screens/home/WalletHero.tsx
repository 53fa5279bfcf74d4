import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_TONES } from '../../components/business/statusTones';
import HeroBanner from '../../components/common/HeroBanner';
import { showDate } from '../../rules/calendar';
import { useWallet } from '../../store/hooks';
import { selectToday } from '../../store/selectors/documents';
import {
  selectOutlook,
  selectUninsuredCount,
} from '../../store/selectors/home';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import type { TabProps } from '../../types/routes';
import ControlModeButton from './ControlModeButton';
import CountTile from './CountTile';
import { headline, headlineDetails } from './headline';

const COUNTED = ['expiring', 'expired', 'file_missing'] as const;

export default function WalletHero() {
  const { t } = useTranslation();
  const navigation = useNavigation<TabProps<'Home'>['navigation']>();
  const styles = useThemedStyles(makeStyles);
  const largeText = useLargeText();
  const today = useWallet(selectToday);
  const outlook = useWallet(selectOutlook);
  const { counts, mostUrgent } = outlook;
  const calm = outlook.attentionCount === 0;
  const uninsured = useWallet(state =>
    calm ? selectUninsuredCount(state) : 0,
  );

  const controlMode = <ControlModeButton kind={calm ? 'banner' : 'main'} />;

  function openHeadline(): void {
    if (calm && counts.no_expiry > 0) {
      navigation.navigate('Documents', { filter: 'no_expiry' });
    } else if (mostUrgent?.document) {
      navigation.navigate('DocumentViewer', {
        documentId: mostUrgent.document.id,
      });
    } else {
      navigation.navigate('OperatorId');
    }
  }

  return (
    <HeroBanner
      eyebrow={t('home.eyebrow', { date: showDate(today) })}
      title={headline(t, outlook, today)}
      details={headlineDetails(t, outlook, uninsured)}
      tone={
        mostUrgent && !calm ? STATUS_TONES[mostUrgent.condition] : undefined
      }
      onPress={
        mostUrgent && mostUrgent.condition !== 'valid'
          ? openHeadline
          : undefined
      }
    >
      {/* Under the stacked counts, the button would be off the first screen. */}
      {largeText && controlMode}
      {Object.values(counts).some(count => count > 0) && (
        <View style={styles.tiles}>
          {COUNTED.map(filter => (
            <CountTile
              key={filter}
              status={filter}
              count={counts[filter]}
              calm={calm}
              onPress={() => navigation.navigate('Documents', { filter })}
            />
          ))}
        </View>
      )}
      {!largeText && controlMode}
    </HeroBanner>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  });
