import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import SwitchRow from '../../components/common/SwitchRow';
import FormPage from '../../components/form/FormPage';
import FormSection from '../../components/form/FormSection';
import FormText from '../../components/form/FormText';
import { leadForm } from '../../rules/validation/reminder';
import { useServices, useWallet } from '../../store/hooks';
import type { StackProps } from '../../types/routes';
import { useAttempt } from '../shared/useAttempt';
import { useEditor } from '../shared/useEditor';
import ReminderNotice from './ReminderNotice';

export default function RemindersScreen({
  navigation,
}: StackProps<'Reminders'>) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { attempt } = useAttempt();
  const settings = useWallet(state => state.records.settings);
  const editor = useEditor({
    schema: leadForm,
    initial: { defaultLeadDays: String(settings.defaultLeadDays) },
    async save({ defaultLeadDays }) {
      await reminders.setDefaultLeadDays(defaultLeadDays);
      return navigation.goBack;
    },
  });

  // A browser's permission can change without the page ever being hidden.
  useEffect(() => {
    reminders.refresh();
  }, [reminders]);

  return (
    <FormPage title={t('reminder.title')} editor={editor}>
      <RowGroup>
        <SwitchRow
          label={t('reminder.enabled')}
          hint={t('reminder.enabledHint')}
          value={settings.remindersEnabled}
          onChange={enabled => attempt(() => reminders.setEnabled(enabled))}
        />
      </RowGroup>
      {settings.remindersEnabled && <ReminderNotice />}
      {!reminders.firesWhenClosed && (
        <Notice tone="info" title={t('reminder.pageOnly')} />
      )}
      <FormSection title={t('reminder.timing')}>
        <FormText
          name="defaultLeadDays"
          label={t('reminder.lead')}
          hint={t('reminder.leadHint')}
          inputMode="numeric"
          required
        />
      </FormSection>
    </FormPage>
  );
}
