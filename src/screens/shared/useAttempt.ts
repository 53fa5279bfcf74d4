import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components/sheet/useSheets';
import { useServices } from '../../store/hooks';
import { errorCodeOf, WalletError, type ErrorCode } from '../../types/errors';

/**
 * Runs what a tap starts. A second tap while it runs does nothing, and a failure is shown in words:
 * its own if it has a code, else those of `otherwise`.
 */
export function useAttempt() {
  const { t } = useTranslation();
  const { report } = useServices();
  const { showMessage } = useSheets();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const attempt = useCallback(
    async (
      work: () => Promise<unknown>,
      otherwise: ErrorCode = 'writeFailed',
    ): Promise<void> => {
      if (running.current) {
        return;
      }
      running.current = true;
      setBusy(true);
      try {
        await work();
      } catch (error) {
        // A refusal is no fault of the app, unless a failure lies behind it.
        if (!(error instanceof WalletError) || error.origin) {
          report(error);
        }
        const code = errorCodeOf(error, otherwise);
        showMessage(t(`errors.${code}.title`), t(`errors.${code}.message`));
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
    [report, t, showMessage],
  );

  return { attempt, busy };
}
