import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import Page from '../../components/page/Page';
import { useWallet } from '../../store/hooks';
import { selectDocument } from '../../store/selectors/documents';
import type { StackProps } from '../../types/routes';
import OpenDocument from './OpenDocument';

export default function DocumentViewerScreen({
  route,
}: StackProps<'DocumentViewer'>) {
  const { t } = useTranslation();
  const rated = useWallet(
    state => selectDocument(state, route.params.documentId),
    shallowEqual,
  );
  // A deleted document's screen is empty for the moment that it takes to leave.
  return rated ? (
    <OpenDocument {...rated} />
  ) : (
    <Page title={t('document.viewerTitle')} />
  );
}
