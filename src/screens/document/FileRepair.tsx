import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import DocumentFacts from '../../components/business/DocumentFacts';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import Panel from '../../components/common/Panel';
import type { FileSource } from '../../services/intake';
import type { DocumentWithStatus } from '../../types/records';
import DocumentReminder from '../reminder/DocumentReminder';
import ConnectedSummary from '../shared/ConnectedSummary';

type Props = DocumentWithStatus & { onPick: (source: FileSource) => void };

export default function FileRepair({ onPick, ...rated }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <BlankSlate
        glyph={FileX}
        title={t('document.repair.heading')}
        message={t('document.repair.text')}
      >
        <Button
          label={t('document.source.file')}
          onPress={() => onPick('file')}
        />
        <Button
          kind="outline"
          label={t('document.source.photo')}
          onPress={() => onPick('photo')}
        />
      </BlankSlate>
      <Panel>
        <ConnectedSummary {...rated} />
        <DocumentFacts document={rated.document} />
        <DocumentReminder document={rated.document} />
      </Panel>
    </>
  );
}
