import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/page/Page';
import { useWallet } from '../../store/hooks';
import { selectRun } from '../../store/selectors/checklists';
import type { StackProps } from '../../types/routes';
import CompletedRun from './CompletedRun';
import RecentRuns from './RecentRuns';
import UnfinishedRun from './UnfinishedRun';

export default function ChecklistRunScreen({
  navigation,
  route,
}: StackProps<'ChecklistRun'>) {
  const { t } = useTranslation();
  const run = useWallet(state => selectRun(state, route.params.runId));
  const openRun = useCallback(
    (runId: string) => navigation.replace('ChecklistRun', { runId }),
    [navigation],
  );
  const Run = run?.completedAt ? CompletedRun : UnfinishedRun;
  return (
    <Page title={t('checklist.run.title')}>
      {run && (
        <Run run={run}>
          <RecentRuns templateId={run.templateId} onOpen={openRun} />
        </Run>
      )}
    </Page>
  );
}
