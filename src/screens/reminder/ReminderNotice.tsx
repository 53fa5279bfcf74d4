import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import { useServices, useWallet } from '../../store/hooks';

/** What keeps reminders from being set, with the way to put it right. Nothing while all is well. */
export default function ReminderNotice() {
  const { t } = useTranslation();
  const { askPermission, openSettings, refresh } = useServices().reminders;
  const { permission, failed } = useWallet(
    state => state.deviceState.reminders,
  );

  const notice = (
    title: string,
    message: string,
    label: string,
    onPress: () => void,
  ) => (
    <Notice tone="warning" title={title} message={message}>
      <Button kind="outline" label={label} onPress={onPress} />
    </Notice>
  );

  if (permission === 'undecided') {
    return notice(
      t('reminder.undecided.title'),
      t('reminder.undecided.message'),
      t('reminder.undecided.allow'),
      askPermission,
    );
  }
  if (permission === 'denied') {
    return notice(
      t('reminder.denied.title'),
      t(`reminder.denied.${openSettings ? 'message' : 'browserMessage'}`),
      t(`reminder.denied.${openSettings ? 'open' : 'check'}`),
      openSettings ?? refresh,
    );
  }
  return failed
    ? notice(
        t('reminder.failed.title'),
        t('reminder.failed.message'),
        t('common.retry'),
        refresh,
      )
    : null;
}
