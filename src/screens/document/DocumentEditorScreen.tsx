import FileText from 'lucide-react-native/icons/file-text';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFile } from '../../components/business/describeFile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import FormPage from '../../components/form/FormPage';
import { suggestedTitle } from '../../rules/fileNames';
import {
  documentForm,
  documentFormValues,
} from '../../rules/validation/document';
import { useServices, useWallet } from '../../store/hooks';
import { selectDocument } from '../../store/selectors/documents';
import type { DocumentDetails } from '../../types/records';
import type { StackProps } from '../../types/routes';
import { useEditor } from '../shared/useEditor';
import DocumentFields from './DocumentFields';

export default function DocumentEditorScreen({
  navigation,
  route,
}: StackProps<'DocumentEditor'>) {
  const { params } = route;
  const { droneId } = params;
  const staged = 'staged' in params ? params.staged : undefined;
  const { t } = useTranslation();
  const { documents, intake } = useServices();
  const document = useWallet(state =>
    'documentId' in params
      ? selectDocument(state, params.documentId)?.document
      : undefined,
  );
  const file = staged ?? document;

  async function save({ droneId: chosen, ...shared }: DocumentDetails) {
    const details = { ...shared, droneIds: chosen ? [chosen] : [] };
    if ('documentId' in params) {
      await documents.update(params.documentId, details);
      return navigation.goBack;
    }
    const { id } = await documents.add(details, params.staged);
    return () => navigation.replace('DocumentViewer', { documentId: id });
  }

  const editor = useEditor({
    schema: documentForm,
    initial: documentFormValues(
      document ?? { title: suggestedTitle(staged?.fileName ?? ''), droneId },
    ),
    unsaved: staged !== undefined,
    save,
  });
  const { setValue, getValues } = editor.form;

  // The drone editor hands back the drone that it added.
  useEffect(() => {
    if (droneId && droneId !== getValues('droneId')) {
      setValue('droneId', droneId, { shouldDirty: true, shouldValidate: true });
    }
  }, [droneId, getValues, setValue]);

  // A file is staged only while its form is open.
  useEffect(
    () => () => {
      if (staged) {
        intake.discard(staged);
      }
    },
    [intake, staged],
  );

  return (
    <FormPage
      title={t(staged ? 'document.add' : 'document.editTitle')}
      editor={editor}
    >
      {file && (
        <RowGroup>
          <ListRow glyph={FileText} label={describeFile(t, file)} />
        </RowGroup>
      )}
      <DocumentFields />
    </FormPage>
  );
}
