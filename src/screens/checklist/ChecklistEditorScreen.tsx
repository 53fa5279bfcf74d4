import { useTranslation } from 'react-i18next';
import FormPage from '../../components/form/FormPage';
import FormSection from '../../components/form/FormSection';
import FormText from '../../components/form/FormText';
import {
  checklistForm,
  draftOf,
  type ChecklistDraft,
} from '../../rules/validation/checklist';
import { useServices, useWallet } from '../../store/hooks';
import {
  selectItemsOf,
  selectTemplate,
} from '../../store/selectors/checklists';
import type { StackProps } from '../../types/routes';
import { useEditor } from '../shared/useEditor';
import ItemFields from './ItemFields';

export default function ChecklistEditorScreen({
  navigation,
  route,
}: StackProps<'ChecklistEditor'>) {
  const templateId = route.params?.templateId;
  const { t } = useTranslation();
  const { checklists } = useServices();
  const template = useWallet(state => selectTemplate(state, templateId));
  const items = useWallet(state => selectItemsOf(state, templateId));

  async function save(draft: ChecklistDraft) {
    if (templateId) {
      await checklists.update(templateId, draft);
      return navigation.goBack;
    }
    const { id } = await checklists.add(draft);
    return () => navigation.replace('ChecklistDetail', { templateId: id });
  }

  const editor = useEditor({
    schema: checklistForm,
    initial: draftOf(template, items),
    save,
  });

  return (
    <FormPage
      title={t(templateId ? 'checklist.editTitle' : 'checklist.add')}
      editor={editor}
    >
      <FormSection title={t('checklist.editor.about')}>
        <FormText
          name="name"
          next="items.0.text"
          required
          label={t('checklist.editor.name')}
          hint={t('checklist.editor.nameHint')}
        />
      </FormSection>
      <ItemFields />
    </FormPage>
  );
}
