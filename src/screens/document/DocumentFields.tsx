import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDate from '../../components/form/FormDate';
import FormSection from '../../components/form/FormSection';
import FormText from '../../components/form/FormText';
import type { DocumentFormValues } from '../../rules/validation/document';
import { useWallet } from '../../store/hooks';
import {
  selectDefaultLeadDays,
  selectToday,
} from '../../store/selectors/documents';
import DroneField from './DroneField';
import TypeField from './TypeField';

export default function DocumentFields() {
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
  return (
    <>
      <FormSection title={t('document.sections.what')}>
        <FormText {...field('title')} required />
        <TypeField />
        <DroneField />
      </FormSection>
      <FormSection title={t('document.sections.who')}>
        <FormText
          {...field('issuer')}
          next="referenceNumber"
          autoCapitalize="words"
        />
        <FormText {...field('referenceNumber')} code />
      </FormSection>
      <FormSection title={t('document.sections.when')}>
        <FormDate
          {...field('issueDate')}
          today={today}
          affects={['expiryDate']}
        />
        <FormDate
          {...field('expiryDate')}
          today={today}
          hint={expiryDate ? undefined : t('document.hints.undated')}
        />
        <FormText
          {...field('reminderLeadDays')}
          inputMode="numeric"
          hint={t('document.hints.lead', { count: days })}
        />
      </FormSection>
    </>
  );
}
