import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import type { RestoreSummary } from '../../rules/backup/restorePlan';
import ReportList from './ReportList';
import { useLocalDate } from './useLocalDate';

type Props = { summary: RestoreSummary; tense: 'preview' | 'result' };

const KINDS = ['drones', 'documents', 'templates', 'runs', 'files'] as const;
const FATES = ['added', 'copied', 'skipped'] as const;

/** What a restore will do, or did. A change of stage does not redraw it. */
function RestoreReport({ summary, tense }: Props) {
  const { t } = useTranslation();
  const localDate = useLocalDate();
  const { tallies, copies, operatorId, repaired } = summary;
  const words = `backup.restore.${tense}` as const;
  const caption = t('backup.restore.backupOf', {
    date: localDate(summary.createdAt),
  });
  useAnnouncement(tense === 'result' ? t('backup.restore.complete') : caption);

  function countRow(kind: (typeof KINDS)[number]) {
    const tally = tallies[kind];
    const count = tally.added + tally.copied + tally.skipped;
    return (
      <ListRow
        key={kind}
        label={t(`backup.restore.counts.${kind}`, { count })}
        hint={FATES.filter(fate => tally[fate] > 0)
          .map(fate => t(`${words}.${fate}`, { count: tally[fate] }))
          .join(', ')}
      />
    );
  }

  const caution = (about: 'withoutFile' | 'leftUnassigned') =>
    summary[about] > 0 && (
      <Notice
        tone="warning"
        title={t(`backup.restore.${about}.title`, { count: summary[about] })}
        message={t(`backup.restore.${about}.message`)}
      />
    );

  const header = (
    <>
      {tense === 'result' && (
        <Notice
          tone="good"
          title={t('backup.restore.complete')}
          message={t('backup.restore.unchanged')}
        />
      )}
      {tense === 'preview' && !summary.changesWallet && (
        <Notice
          tone="info"
          title={t('backup.restore.nothingNew.title')}
          message={t('backup.restore.nothingNew.message')}
        />
      )}
      <RowGroup caption={caption}>
        {KINDS.map(countRow)}
        {operatorId !== 'absent' && (
          <ListRow
            label={t('backup.restore.operatorId')}
            hint={t(`${words}.operatorId.${operatorId}`)}
          />
        )}
      </RowGroup>
      {repaired > 0 && (
        <Notice
          tone="good"
          title={t(`${words}.repaired`, { count: repaired })}
        />
      )}
      {caution('withoutFile')}
      {caution('leftUnassigned')}
      {copies.length > 0 && (
        <Notice
          tone="info"
          title={t(`${words}.copies`, { count: copies.length })}
          message={t(`${words}.copiesMessage`)}
        />
      )}
    </>
  );

  return (
    <ReportList
      topic={tense}
      header={header}
      rows={copies}
      describe={({ kind, name }) => [name, t(`backup.restore.kinds.${kind}`)]}
    />
  );
}

export default memo(RestoreReport);
