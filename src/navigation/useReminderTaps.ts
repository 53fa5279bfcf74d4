import {
  StackActions,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../components/sheet/useSheets';
import { useServices, useWallet } from '../store/hooks';
import { selectDocument } from '../store/selectors/documents';
import type { StackRoutes } from '../types/routes';

/** Opens the document of a tapped reminder, once the wallet is unlocked and out of control mode. */
export function useReminderTaps(
  navigation: NavigationContainerRefWithCurrent<StackRoutes>,
): void {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { showMessage } = useSheets();
  const documentId = useWallet(({ deviceState }) =>
    deviceState.lock.locked ? null : deviceState.reminders.tappedDocumentId,
  );
  const exists = useWallet(state =>
    Boolean(selectDocument(state, documentId ?? undefined)),
  );

  useEffect(() => {
    if (documentId === null) {
      return;
    }
    function open(): void {
      if (
        !navigation.isReady() ||
        reminders.current().tappedDocumentId !== documentId
      ) {
        return;
      }
      const routes = navigation.getRootState()?.routes ?? [];
      if (routes.some(({ name }) => name === 'ControlMode')) {
        return;
      }
      reminders.tapHandled();
      // Over its own form it could be edited twice, and the older form would then undo the newer one.
      const alreadyOpen = routes.some(
        ({ name, params = {} }, index) =>
          'documentId' in params &&
          params.documentId === documentId &&
          (name === 'DocumentEditor' || index === routes.length - 1),
      );
      if (!exists) {
        showMessage(t('reminder.gone.title'), t('reminder.gone.message'));
      } else if (!alreadyOpen) {
        // Pushed, so that Back returns to whatever was open, a half-filled form included.
        navigation.dispatch(
          StackActions.push('DocumentViewer', { documentId }),
        );
      }
    }
    open();
    return navigation.addListener('state', open);
  }, [documentId, exists, navigation, reminders, t, showMessage]);
}
