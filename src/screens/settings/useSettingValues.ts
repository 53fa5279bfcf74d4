import { useTranslation } from 'react-i18next';
import { useServices, useWallet } from '../../store/hooks';
import type { StackRoutes } from '../../types/routes';
import { useLocalDate } from '../backup/useLocalDate';

/** The present value of each Settings row that has one, by the page that it opens. */
export function useSettingValues(): { [Route in keyof StackRoutes]?: string } {
  const { t } = useTranslation();
  const { about } = useServices();
  const showLocalDate = useLocalDate();
  const { remindersEnabled, defaultLeadDays, lastBackupAt } = useWallet(
    state => state.records.settings,
  );
  const { permission, failed } = useWallet(
    state => state.deviceState.reminders,
  );

  function reminders(): string {
    if (!remindersEnabled) {
      return t('settings.values.off');
    }
    if (permission === 'denied' || permission === 'undecided') {
      return t(`settings.values.${permission}`);
    }
    return failed
      ? t('settings.values.failed')
      : t('settings.values.lead', { count: defaultLeadDays });
  }

  return {
    Reminders: reminders(),
    Backup: lastBackupAt
      ? showLocalDate(lastBackupAt)
      : t('settings.values.never'),
    Diagnostics: t(
      `settings.values.${about.sendsDiagnostics() ? 'sent' : 'unsent'}`,
    ),
    About: about.version(),
  };
}
