import CalendarSync from 'lucide-react-native/icons/calendar-sync';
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
  const { document, droneIds, status, isCopy, renews, renewedBy } = entry;
  const { t } = useTranslation();
  const { documents } = useServices();
  const { attempt } = useAttempt();
  const changeDrones = useChangeDrones();
  const deleteDocument = useDeleteDocument();
  const renew = useRenew(document.id);
  const drones = useDroneList(droneIds, MOST_NAMED);

  const counts = stillCounts(entry);
  const renewable = counts && document.expiryDate !== null;
  const renewalIsDue =
    renewable && (status === 'expiring' || status === 'expired');
  const renewal = {
    glyph: CalendarSync,
    label: t('document.renewal.action'),
    onPress: renew,
  };

  return (
    <>
      <ConnectedSummary {...entry} />
      {renewalIsDue && <Button {...renewal} />}
      {isCopy && (
        <CopyNotice
          subject="document"
          onKeep={() => attempt(() => documents.keepCopy(document.id))}
          onDelete={() => deleteDocument(entry)}
        />
      )}
      {counts && renewedBy.length > 0 && <StillCountsNotice {...entry} />}
      {renewedBy.map(({ document: next }) => (
        <RenewalLink key={next.id} old={document} next={next} opens="next" />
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
        {renewable && !renewalIsDue && <ListRow {...renewal} />}
        {onReplace && (
          <ListRow
            glyph={Replace}
            label={t('document.replace.action')}
            onPress={onReplace}
          />
        )}
      </RowGroup>
      {renews.map(({ document: old }) => (
        <RenewalLink key={old.id} old={old} next={document} opens="old" />
      ))}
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
