import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DocumentFacts from '../../components/business/DocumentFacts';
import StatusLine from '../../components/business/StatusLine';
import Notice from '../../components/common/Notice';
import Panel from '../../components/common/Panel';
import PageFooter from '../../components/page/PageFooter';
import PageScroll from '../../components/page/PageScroll';
import { marksOf } from '../../rules/documentMarks';
import { useWallet } from '../../store/hooks';
import { selectToday } from '../../store/selectors/documents';
import type { DocumentWithStatus } from '../../types/records';
import FileView from '../shared/FileView';
import { useFileCheck } from '../shared/useFileCheck';

/** A file on the whole screen, over its status, with no way to change or share it. */
export default function InspectedDocument(entry: DocumentWithStatus) {
  const { document, status } = entry;
  const { t } = useTranslation();
  const today = useWallet(selectToday);
  const unchecked = useFileCheck(document);
  if (unchecked) {
    return <PageScroll>{unchecked}</PageScroll>;
  }
  return (
    <>
      {status === 'file_missing' ? (
        <PageScroll tabIndex={0}>
          <Notice tone="warning" title={t('control.fileMissing')} />
          <Panel>
            <DocumentFacts document={document} />
          </Panel>
        </PageScroll>
      ) : (
        <View style={styles.file}>
          <FileView
            file={document}
            label={document.title}
            failureText={t('control.cannotDisplay')}
          />
        </View>
      )}
      <PageFooter>
        <StatusLine
          paper={document}
          status={status}
          today={today}
          marks={marksOf(entry)}
        />
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({ file: { flex: 1 } });
