import { useTranslation } from 'react-i18next';
import DocumentFacts from '../../components/business/DocumentFacts';
import Notice from '../../components/common/Notice';
import Panel from '../../components/common/Panel';
import PageScroll from '../../components/page/PageScroll';
import type { DocumentWithStatus } from '../../types/records';
import ConnectedSummary from '../shared/ConnectedSummary';
import DocumentPanes from '../shared/DocumentPanes';
import { useFileCheck } from '../shared/useFileCheck';

/** A file and its record, with no way to change or share either. */
export default function InspectedDocument(rated: DocumentWithStatus) {
  const { t } = useTranslation();
  const unchecked = useFileCheck(rated.document);
  if (unchecked) {
    return <PageScroll>{unchecked}</PageScroll>;
  }
  if (rated.status !== 'file_missing') {
    return <DocumentPanes {...rated} inspected />;
  }
  return (
    <PageScroll tabIndex={0}>
      <Notice tone="warning" title={t('control.fileMissing')} />
      <Panel>
        <ConnectedSummary {...rated} large />
        <DocumentFacts document={rated.document} />
      </Panel>
    </PageScroll>
  );
}
