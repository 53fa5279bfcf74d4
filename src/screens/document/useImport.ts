import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StackNavigation } from '../../types/routes';
import { useAttempt } from '../shared/useAttempt';
import { useFileChoice } from './useFileChoice';

/** Starts an import, with the drone already chosen if one is given. */
export function useImport(droneId?: string): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { askAndStage } = useFileChoice();
  const { attempt } = useAttempt();
  return () =>
    attempt(async () => {
      const staged = await askAndStage(
        t('document.add'),
        t('document.source.message'),
      );
      if (staged) {
        navigation.navigate('DocumentEditor', { staged, droneId });
      }
    }, 'importFailed');
}
