import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components/sheet/useSheets';
import { stillCounts } from '../../rules/renewal';
import type { DocumentWithStatus } from '../../types/records';
import type { StackNavigation } from '../../types/routes';
import { useAttempt } from '../shared/useAttempt';
import { useFileChoice } from './useFileChoice';

/** The Renew action of a dated document that still counts. It is due once the document is expiring. */
export function useRenew(entry: DocumentWithStatus) {
  const { id: renewsId, expiryDate } = entry.document;
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { ask } = useSheets();
  const { sourceChoices, stageFrom } = useFileChoice();
  const { attempt } = useAttempt();

  const onPress = () =>
    attempt(async () => {
      const source = await ask({
        title: t('document.renewal.title'),
        message: t('document.renewal.message'),
        choices: [
          ...sourceChoices,
          {
            answer: 'wallet',
            label: t('document.renewal.fromWallet'),
            glyph: Wallet,
            kind: 'outline',
          },
        ],
      });
      if (source === 'wallet') {
        navigation.navigate('ChooseRenewal', { documentId: renewsId });
        return;
      }
      const staged = source && (await stageFrom(source));
      if (staged) {
        navigation.navigate('DocumentEditor', { staged, renewsId });
      }
    }, 'importFailed');

  const offered = expiryDate !== null && stillCounts(entry);
  return {
    offered,
    due: offered && ['expiring', 'expired'].includes(entry.status),
    control: {
      glyph: CalendarSync,
      label: t('document.renewal.action'),
      onPress,
    },
  };
}
