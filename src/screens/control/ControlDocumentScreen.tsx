import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import Page from '../../components/page/Page';
import { useWallet } from '../../store/hooks';
import { selectDocument } from '../../store/selectors/documents';
import type { StackProps } from '../../types/routes';
import InspectedDocument from './InspectedDocument';

export default function ControlDocumentScreen({
  route,
}: StackProps<'ControlDocument'>) {
  const { t } = useTranslation();
  const rated = useWallet(
    state => selectDocument(state, route.params.documentId),
    shallowEqual,
  );
  return (
    <Page title={t('document.viewerTitle')}>
      {rated && <InspectedDocument {...rated} />}
    </Page>
  );
}
