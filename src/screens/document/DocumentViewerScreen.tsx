import type { StackProps } from '../../types/routes';
import { useLeaveWhen } from '../shared/useLeaveWhen';
import OpenDocument from './OpenDocument';
import { useDocument } from './useDocument';

export default function DocumentViewerScreen({
  route,
}: StackProps<'DocumentViewer'>) {
  const { documentId } = route.params;
  const entry = useDocument(documentId);
  useLeaveWhen(!entry);
  return entry ? <OpenDocument key={documentId} {...entry} /> : null;
}
