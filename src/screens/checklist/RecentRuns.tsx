import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import SectionHeading from '../../components/page/SectionHeading';
import { useWallet } from '../../store/hooks';
import { selectRecentRuns } from '../../store/selectors/checklists';
import RunCard from './RunCard';

type Props = {
  templateId: string;
  onOpen: (runId: string) => void;
};

function RecentRuns({ templateId, onOpen }: Props) {
  const { t } = useTranslation();
  const runs = useWallet(
    state => selectRecentRuns(state, templateId),
    shallowEqual,
  );
  return (
    <>
      <SectionHeading title={t('checklist.run.recent')} />
      {runs.length === 0 && (
        <Panel>
          <Typography color="inkMuted">{t('checklist.run.none')}</Typography>
        </Panel>
      )}
      {runs.map(run => (
        <RunCard key={run.id} run={run} onOpen={onOpen} />
      ))}
    </>
  );
}

export default memo(RecentRuns);
