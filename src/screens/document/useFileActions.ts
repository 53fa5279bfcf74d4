import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components/sheet/useSheets';
import type { FileSource } from '../../services/intake';
import { useServices, useWallet } from '../../store/hooks';
import type { WalletDocument } from '../../types/records';
import type { StackNavigation } from '../../types/routes';
import { useAttempt } from '../shared/useAttempt';
import { useFileChoice } from './useFileChoice';

/** Share, replace and delete, for the viewer and the repair screen. */
export function useFileActions(document: WalletDocument) {
  const { id, fileHash, title } = document;
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { documents } = useServices();
  const { ask, confirm, showWaiting } = useSheets();
  const { askAndStage, stageFrom } = useFileChoice();
  const { attempt } = useAttempt();
  const fileIsShared = useWallet(state =>
    state.records.documents.some(
      other => other.fileHash === fileHash && other.id !== id,
    ),
  );

  async function offerToEditDates(): Promise<void> {
    const edit = await ask({
      title: t('document.checkDates.title'),
      message: t('document.checkDates.message'),
      choices: [{ answer: true, label: t('document.checkDates.edit') }],
      dismissLabel: t('document.checkDates.keep'),
    });
    if (edit) {
      navigation.navigate('DocumentEditor', { documentId: id });
    }
  }

  return {
    share: () => attempt(() => documents.share(document), 'shareFailed'),

    /** Asks for the source unless it is given. */
    replace: (source?: FileSource) =>
      attempt(async () => {
        const staged = await (source
          ? stageFrom(source)
          : askAndStage(t('document.replace'), t('document.source.replacing')));
        if (
          staged &&
          (
            await showWaiting(
              t('document.source.copying'),
              documents.replaceFile(id, staged),
            )
          ).differs
        ) {
          await offerToEditDates();
        }
      }, 'importFailed'),

    remove: () =>
      attempt(async () => {
        const message = t(
          fileIsShared
            ? 'document.remove.sharedMessage'
            : 'document.remove.message',
        );
        if (
          await confirm(
            t('document.remove.title', { title }),
            message,
            t('common.delete'),
          )
        ) {
          await documents.remove(id);
          if (navigation.isFocused()) {
            navigation.goBack();
          }
        }
      }),
  };
}
