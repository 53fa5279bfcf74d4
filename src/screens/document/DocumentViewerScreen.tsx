import { useTranslation } from 'react-i18next';
import Page from '../../components/page/Page';
import type { StackProps } from '../../types/routes';
import { useLeaveWhen } from '../shared/useLeaveWhen';
import OpenDocument from './OpenDocument';
import { useDocument } from './useDocument';

export default function DocumentViewerScreen({
  route,
}: StackProps<'DocumentViewer'>) {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const entry = useDocument(documentId);
  useLeaveWhen(!entry);

  return entry ? (
    <OpenDocument key={documentId} {...entry} />
  ) : (
    <Page title={t('document.viewerTitle')} />
  );
}
