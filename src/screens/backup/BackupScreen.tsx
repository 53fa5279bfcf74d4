import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import FactGrid from '../../components/common/FactGrid';
import Notice from '../../components/common/Notice';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import { useCloseWarning } from '../../components/form/useCloseWarning';
import Page from '../../components/page/Page';
import PageFooter from '../../components/page/PageFooter';
import type { BackupReport } from '../../services/backup';
import { useWallet } from '../../store/hooks';
import { useAttempt } from '../shared/useAttempt';
import ProgressBar from './ProgressBar';
import ReportList from './ReportList';
import { useBackupService } from './useBackupService';
import { useLocalDate } from './useLocalDate';
import { useProgress } from './useProgress';

export default function BackupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backup = useBackupService();
  const { attempt } = useAttempt();
  const { stage, onAdvance, follow, cancel } = useProgress<
    'building' | 'saving'
  >();
  const localDate = useLocalDate();
  const lastBackupAt = useWallet(state => state.records.settings.lastBackupAt);
  // Null after a cancel, and undefined while there is nothing to tell.
  const [report, setReport] = useState<BackupReport | null>();
  const skipped = report?.skipped ?? [];
  const skippedTitle = t('backup.skipped.title', { count: skipped.length });

  useCloseWarning(stage === 'building');
  useAnnouncement(
    report
      ? [t('backup.saved.title'), skipped.length > 0 && skippedTitle]
          .filter(Boolean)
          .join('. ')
      : undefined,
  );

  const create = () =>
    attempt(async () => {
      setReport(undefined);
      setReport(
        await follow('building', ({ enter, ...watch }) =>
          backup.create({ ...watch, onSaving: () => enter('saving') }),
        ),
      );
    }, 'backupFailed');

  const header = (
    <>
      {report === null && <Notice tone="info" title={t('backup.notSaved')} />}
      {report ? (
        <Notice
          tone="good"
          title={t('backup.saved.title')}
          message={t('backup.saved.message')}
        />
      ) : null}
      <Panel>
        {!report && <Typography>{t('backup.intro')}</Typography>}
        <FactGrid
          facts={[
            {
              label: t('backup.lastBackup'),
              value: lastBackupAt ? localDate(lastBackupAt) : t('backup.never'),
            },
          ]}
        />
      </Panel>
      {skipped.length > 0 ? (
        <Notice
          tone="warning"
          title={skippedTitle}
          message={t('backup.skipped.message')}
        />
      ) : (
        <Notice
          tone="warning"
          title={t('backup.notEncrypted.title')}
          message={t('backup.notEncrypted.message')}
        />
      )}
    </>
  );

  return (
    <Page title={t('backup.title')}>
      <ReportList
        topic={report}
        header={header}
        rows={skipped}
        describe={({ title, fileName }) => [title, fileName]}
      />
      <PageFooter step={stage ?? (report ? 'saved' : undefined)}>
        {stage ? (
          <>
            <ProgressBar
              label={t(`backup.${stage}`)}
              onAdvance={onAdvance}
              full={stage === 'saving'}
            />
            <Button
              kind="outline"
              label={t('common.cancel')}
              disabled={stage === 'saving'}
              onPress={cancel}
            />
          </>
        ) : (
          <Button
            label={t(report ? 'common.done' : 'backup.create')}
            onPress={report ? navigation.goBack : create}
          />
        )}
      </PageFooter>
    </Page>
  );
}
