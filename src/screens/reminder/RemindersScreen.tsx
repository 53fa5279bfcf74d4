import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import SwitchRow from '../../components/common/SwitchRow';
import FormPage from '../../components/form/FormPage';
import FormSection from '../../components/form/FormSection';
import FormText from '../../components/form/FormText';
import { reminderForm } from '../../rules/validation/reminder';
import { useServices, useWallet } from '../../store/hooks';
import type { StackProps } from '../../types/routes';
import { useEditor } from '../shared/useEditor';
import ReminderNotice from './ReminderNotice';

export default function RemindersScreen({
  navigation,
}: StackProps<'Reminders'>) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const settings = useWallet(state => state.records.settings);
  const editor = useEditor({
    schema: reminderForm,
    initial: {
      remindersEnabled: settings.remindersEnabled,
      defaultLeadDays: String(settings.defaultLeadDays),
    },
    async save(values) {
      await reminders.saveSettings(values);
      return navigation.goBack;
    },
  });
  const { field: enabled } = useController({
    control: editor.form.control,
    name: 'remindersEnabled',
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
          value={enabled.value}
          onChange={enabled.onChange}
        />
      </RowGroup>
      {enabled.value && <ReminderNotice />}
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
