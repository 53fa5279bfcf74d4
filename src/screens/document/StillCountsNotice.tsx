import { useTranslation } from 'react-i18next';
import Notice from '../../components/common/Notice';
import { stillCounts } from '../../rules/renewal';
import type { DocumentWithStatus } from '../../types/records';
import { useDroneList } from './useDroneList';

const MOST_NAMED = 5;

/** Explains why a document that was renewed goes on setting badges and reminders. */
export default function StillCountsNotice(entry: DocumentWithStatus) {
  const { t } = useTranslation();
  const drones = useDroneList(
    entry.droneIds.filter(droneId => stillCounts(entry, droneId)),
    MOST_NAMED,
  );
  return (
    <Notice
      tone="warning"
      title={
        drones
          ? t('document.renewal.stillCountsFor', { drones })
          : t('document.renewal.stillCounts')
      }
      message={t('document.renewal.takesOver')}
    />
  );
}
