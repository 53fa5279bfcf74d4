import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDate from '../../components/form/FormDate';
import FormSection from '../../components/form/FormSection';
import FormText from '../../components/form/FormText';
import { showDate } from '../../rules/calendar';
import type { DocumentFormValues } from '../../rules/validation/document';
import { useWallet } from '../../store/hooks';
import {
  selectDefaultLeadDays,
  selectToday,
} from '../../store/selectors/documents';
import type { CalendarDate } from '../../types/records';
import DroneField from './DroneField';
import TypeField from './TypeField';

type Props = {
  /** In a renewal, the expiry date of the document that it renews. */
  oldExpiry?: CalendarDate;
};

export default function DocumentFields({ oldExpiry }: Props) {
  const { t } = useTranslation();
  const today = useWallet(selectToday);
  const days = useWallet(selectDefaultLeadDays);
  const expiryDate = useWatch<DocumentFormValues, 'expiryDate'>({
    name: 'expiryDate',
  });
  const field = (name: keyof DocumentFormValues) => ({
    name,
    label: t(`document.fields.${name}`),
  });
  const undatedHint = expiryDate ? undefined : t('document.hints.undated');
  return (
    <>
      <FormSection title={t('document.sections.main')}>
        <FormText {...field('title')} required />
        <TypeField />
        <DroneField />
        <FormDate
          {...field('expiryDate')}
          today={today}
          required={oldExpiry !== undefined}
          hint={
            oldExpiry
              ? t('document.hints.oldExpiry', { date: showDate(oldExpiry) })
              : undatedHint
          }
        />
      </FormSection>
      <FormSection title={t('document.sections.more')}>
        <FormDate
          {...field('issueDate')}
          today={today}
          affects={['expiryDate']}
          hint={t('document.hints.issueDate')}
        />
        <FormText
          {...field('issuer')}
          next="referenceNumber"
          autoCapitalize="words"
        />
        <FormText {...field('referenceNumber')} code />
        <FormText
          {...field('reminderLeadDays')}
          inputMode="numeric"
          hint={t('document.hints.lead', { count: days })}
        />
      </FormSection>
    </>
  );
}
