import Link from 'lucide-react-native/icons/link';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import CopyNotice from '../../components/business/CopyNotice';
import DocumentFacts from '../../components/business/DocumentFacts';
import Button from '../../components/common/Button';
import FactGrid from '../../components/common/FactGrid';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import { stillCounts } from '../../rules/renewal';
import { useServices } from '../../store/hooks';
import type { DocumentWithStatus } from '../../types/records';
import DocumentReminder from '../reminder/DocumentReminder';
import ConnectedSummary from '../shared/ConnectedSummary';
import { useAttempt } from '../shared/useAttempt';
import RenewalLink from './RenewalLink';
import StillCountsNotice from './StillCountsNotice';
import { useChangeDrones } from './useChangeDrones';
import { useDeleteDocument } from './useDeleteDocument';
import { useDroneList } from './useDroneList';
import { useRenew } from './useRenew';

type Props = {
  entry: DocumentWithStatus;
  /** Left out where the screen offers a new file itself. */
  onReplace?: () => void;
};

const MOST_NAMED = 12;

/** What the viewer and the repair screen say of a document, and what they can do with it. */
export default function DetailsAndActions({ entry, onReplace }: Props) {
  const { document, droneIds, isCopy, renews, renewedBy } = entry;
  const { t } = useTranslation();
  const { documents } = useServices();
  const { attempt } = useAttempt();
  const changeDrones = useChangeDrones();
  const deleteDocument = useDeleteDocument();
  const renewal = useRenew(entry);
  const drones = useDroneList(droneIds, MOST_NAMED);

  return (
    <>
      <ConnectedSummary {...entry} />
      {isCopy && (
        <CopyNotice
          subject="document"
          onKeep={() => attempt(() => documents.keepCopy(document.id))}
          onDelete={() => deleteDocument(entry)}
        />
      )}
      {renewedBy.length > 0 && stillCounts(entry) && (
        <StillCountsNotice {...entry} />
      )}
      {renewedBy.map(({ document: next }) => (
        <RenewalLink key={next.id} old={document} next={next} opens="next" />
      ))}
      {renews.map(({ document: old }) => (
        <RenewalLink key={old.id} old={old} next={document} opens="old" />
      ))}
      {droneIds.length > 1 && droneIds.length <= MOST_NAMED && (
        <FactGrid
          facts={[
            { label: t('document.drones.covers'), value: drones, wide: true },
          ]}
        />
      )}
      <DocumentFacts document={document} />
      <DocumentReminder document={document} />
      <RowGroup>
        <ListRow
          glyph={Link}
          label={t('document.drones.title')}
          onPress={() => changeDrones(entry)}
        />
        {renewal.offered && !renewal.due && <ListRow {...renewal.control} />}
        {onReplace && (
          <ListRow
            glyph={Replace}
            label={t('document.replace.action')}
            onPress={onReplace}
          />
        )}
      </RowGroup>
      {!isCopy && (
        <Button
          kind="destructive"
          glyph={Trash}
          label={t('common.delete')}
          onPress={() => deleteDocument(entry)}
        />
      )}
    </>
  );
}
