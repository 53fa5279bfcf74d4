import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components/sheet/useSheets';
import type { StackNavigation } from '../../types/routes';
import { useAttempt } from '../shared/useAttempt';
import { useFileChoice } from './useFileChoice';

/** Asks where a document's renewal comes from, and opens the screen that takes it. */
export function useRenew(renewsId: string): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { ask } = useSheets();
  const { sourceChoices, stageFrom } = useFileChoice();
  const { attempt } = useAttempt();
  return () =>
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
}
