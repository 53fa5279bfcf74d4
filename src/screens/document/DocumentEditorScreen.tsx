import { useTranslation } from 'react-i18next';
import FormPage from '../../components/form/FormPage';
import { suggestedTitle } from '../../rules/fileNames';
import {
  documentForm,
  documentFormValues,
  renewalForm,
} from '../../rules/validation/document';
import { useServices } from '../../store/hooks';
import type { DocumentInput } from '../../types/records';
import type { StackProps } from '../../types/routes';
import { useEditor } from '../shared/useEditor';
import { useSecretPartCheck } from '../shared/useSecretPartCheck';
import DocumentFields from './DocumentFields';
import FileCard from './FileCard';
import { useDiscardOnLeaving } from './useDiscardOnLeaving';
import { useDocument } from './useDocument';

export default function DocumentEditorScreen({
  navigation,
  route,
}: StackProps<'DocumentEditor'>) {
  const { staged, droneId, renewsId, documentId } = route.params;
  const { t } = useTranslation();
  const { documents } = useServices();
  const checkSecretPart = useSecretPartCheck();
  const source = useDocument(documentId ?? renewsId);
  const oldExpiry = (renewsId && source?.document.expiryDate) || undefined;
  const file =
    staged ??
    (source?.status === 'file_missing' ? undefined : source?.document);

  function initialValues(): Partial<DocumentInput> {
    if (!source) {
      return {
        title: suggestedTitle(staged?.fileName ?? ''),
        droneIds: droneId ? [droneId] : [],
      };
    }
    const stored = { ...source.document, droneIds: source.droneIds };
    return renewsId ? { ...stored, issueDate: null, expiryDate: null } : stored;
  }

  async function save(typed: DocumentInput) {
    const input = await checkSecretPart(
      typed,
      ['title', 'referenceNumber'],
      source?.document,
    );
    if (!input) {
      return undefined;
    }
    const sourceId = source?.document.id;
    const { id } = await (staged
      ? documents.add(input, staged, sourceId ?? renewsId)
      : documents.update(sourceId ?? documentId, input));
    // An edit or a renewal was started in the viewer, which then shows what was saved.
    const show = source ? navigation.popTo : navigation.replace;
    return () => show('DocumentViewer', { documentId: id });
  }

  const editor = useEditor({
    schema: oldExpiry ? renewalForm(oldExpiry) : documentForm,
    initial: documentFormValues(initialValues()),
    unsaved: staged !== undefined,
    save,
  });

  useDiscardOnLeaving(staged);

  return (
    <FormPage
      title={t(
        renewsId
          ? 'document.renewal.title'
          : staged
          ? 'document.add'
          : 'document.editTitle',
      )}
      editor={editor}
    >
      {file && <FileCard file={file} />}
      <DocumentFields oldExpiry={oldExpiry} />
    </FormPage>
  );
}
