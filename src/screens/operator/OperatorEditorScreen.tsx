import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormDate from '../../components/form/FormDate';
import FormPage from '../../components/form/FormPage';
import FormSection from '../../components/form/FormSection';
import FormText from '../../components/form/FormText';
import {
  operatorForm,
  typedOperator,
  type OperatorDetails,
} from '../../rules/validation/operator';
import { useServices, useWallet } from '../../store/hooks';
import { selectToday } from '../../store/selectors/documents';
import { selectOperator } from '../../store/selectors/operator';
import type { StackProps } from '../../types/routes';
import { useEditor } from '../shared/useEditor';
import { useSecretPartCheck } from '../shared/useSecretPartCheck';

export default function OperatorEditorScreen({
  navigation,
}: StackProps<'OperatorEditor'>) {
  const { t } = useTranslation();
  const { operator } = useServices();
  const checkSecretPart = useSecretPartCheck();
  const today = useWallet(selectToday);
  // As on opening, so that the title does not change while the screen slides away.
  const [saved] = useState(useWallet(selectOperator));

  async function save(typed: OperatorDetails) {
    const idText =
      typed.idText === saved?.idText
        ? typed.idText
        : await checkSecretPart(typed.idText);
    if (idText === undefined) {
      return undefined;
    }
    await operator.save({ ...typed, idText });
    return saved ? navigation.goBack : () => navigation.replace('OperatorId');
  }

  const editor = useEditor({
    schema: operatorForm,
    initial: typedOperator(saved),
    save,
  });
  const field = (name: keyof OperatorDetails) => ({
    name,
    label: t(`operator.fields.${name}`),
    hint: t(`operator.hints.${name}`),
  });

  return (
    <FormPage
      title={t(saved ? 'operator.editTitle' : 'operator.addTitle')}
      editor={editor}
    >
      <FormSection title={t('operator.section')}>
        <FormText {...field('idText')} required code />
        <FormDate {...field('expiryDate')} today={today} />
      </FormSection>
    </FormPage>
  );
}
