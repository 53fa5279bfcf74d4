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
import type { BackupResult } from '../../services/backup';
import { useServices, useWallet } from '../../store/hooks';
import { useAttempt } from '../shared/useAttempt';
import ProgressBar from './ProgressBar';
import ReportList from './ReportList';
import { useLocalDate } from './useLocalDate';
import { useProgress } from './useProgress';

export default function BackupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backup } = useServices();
  const { attempt } = useAttempt();
  const { stage, onAdvance, run, cancel } = useProgress<
    'building' | 'saving'
  >();
  const localDate = useLocalDate();
  const lastBackupAt = useWallet(state => state.records.settings.lastBackupAt);
  // Null after a cancel, and undefined before there is an outcome.
  const [result, setResult] = useState<BackupResult | null>();
  const { skipped = [], damaged = [] } = result ?? {};
  const warnings = [
    skipped.length > 0 && {
      title: t('backup.skipped.title', { count: skipped.length }),
      message: t('backup.skipped.message'),
    },
    damaged.length > 0 && {
      title: t('backup.damaged.title'),
      message: t('backup.damaged.message'),
    },
  ].filter(warning => warning !== false);
  const outcome = result?.isSaved ? 'saved' : 'downloaded';

  useCloseWarning(stage === 'building');
  useAnnouncement(
    result
      ? [t(`backup.${outcome}.title`), ...warnings.map(one => one.title)].join(
          '. ',
        )
      : undefined,
  );

  const create = () =>
    attempt(async () => {
      setResult(undefined);
      setResult(
        await run('building', ({ enter, ...progress }) =>
          backup.create({ ...progress, onSaving: () => enter('saving') }),
        ),
      );
    }, 'backupFailed');

  const confirm = (downloaded: BackupResult) =>
    attempt(async () => {
      await backup.confirmSaved(downloaded);
      setResult({ ...downloaded, isSaved: true });
    });

  const rows = [
    ...skipped.map(({ title, fileName }) => ({
      name: title,
      details: [fileName],
    })),
    ...damaged.map(record => {
      const kind = t(`backup.kinds.${record.kind}`);
      return {
        name: record.name || kind,
        details: [t(`backup.damaged.${record.outcome}`, { kind })],
      };
    }),
  ];

  const header = (
    <>
      {result === null && <Notice tone="info" title={t('backup.notSaved')} />}
      {result ? (
        <Notice
          tone={result.isSaved ? 'good' : 'info'}
          title={t(`backup.${outcome}.title`)}
          message={t(`backup.${outcome}.message`)}
        >
          {!result.isSaved && (
            <Button
              kind="outline"
              label={t('backup.downloaded.confirm')}
              onPress={() => confirm(result)}
            />
          )}
        </Notice>
      ) : null}
      <Panel>
        {!result && <Typography>{t('backup.intro')}</Typography>}
        <FactGrid
          facts={[
            {
              label: t('backup.lastBackup'),
              value: lastBackupAt ? localDate(lastBackupAt) : t('backup.never'),
            },
          ]}
        />
      </Panel>
      {warnings.map(warning => (
        <Notice key={warning.title} tone="warning" {...warning} />
      ))}
      {warnings.length === 0 && (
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
      <ReportList topic={result} header={header} rows={rows} />
      <PageFooter>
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
            label={t(result ? 'common.done' : 'backup.create')}
            onPress={result ? navigation.goBack : create}
          />
        )}
      </PageFooter>
    </Page>
  );
}
