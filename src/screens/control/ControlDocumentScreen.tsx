import Page from '../../components/page/Page';
import { useWallet } from '../../store/hooks';
import { selectDocument } from '../../store/selectors/documents';
import type { StackProps } from '../../types/routes';
import InspectedDocument from './InspectedDocument';

export default function ControlDocumentScreen({
  route,
}: StackProps<'ControlDocument'>) {
  const entry = useWallet(state =>
    selectDocument(state, route.params.documentId),
  );
  return (
    <Page title={entry?.document.title ?? ''}>
      {entry && <InspectedDocument {...entry} />}
    </Page>
  );
}
