import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import GatePage from '../../components/page/GatePage';
import type { RecoveryChoice } from '../../services/recovery';
import type { SetAsideOutcome } from '../../services/setAside';

type Props = {
  /** The records that Home needs can be read, so the wallet can be opened as it is. */
  stillOpens: boolean;
  setAside: (promptTitle: string) => Promise<SetAsideOutcome>;
  report: (error: unknown) => void;
  onSetAside: (choice: RecoveryChoice) => void;
  onOpen: () => void;
};

const CHOICES = ['backup', 'files'] as const;

export default function RecoveryScreen({
  stillOpens,
  setAside,
  report,
  onSetAside,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const running = useRef(false);
  const [chosen, setChosen] = useState<RecoveryChoice>();
  const [problem, setProblem] = useState<'notConfirmed' | 'notSetAside'>();

  async function choose(choice: RecoveryChoice): Promise<void> {
    if (running.current) {
      return;
    }
    running.current = true;
    setChosen(choice);
    setProblem(undefined);
    try {
      const outcome = await setAside(t('recovery.prompt'));
      if (outcome === 'done') {
        onSetAside(choice);
        return;
      }
      setProblem('notConfirmed');
    } catch (error) {
      report(error);
      setProblem('notSetAside');
    }
    running.current = false;
    setChosen(undefined);
  }

  return (
    <GatePage>
      <BlankSlate
        glyph={TriangleAlert}
        heading={1}
        title={t('errors.databaseDamaged.title')}
        message={t('errors.databaseDamaged.message')}
      />
      {problem && (
        <Notice
          tone="danger"
          title={t(`recovery.${problem}.title`)}
          message={t(`recovery.${problem}.message`)}
        />
      )}
      {CHOICES.map(choice => (
        <Panel key={choice}>
          <Button
            kind={choice === 'backup' ? 'main' : 'outline'}
            label={t(`recovery.${choice}.label`)}
            busy={chosen === choice}
            disabled={chosen !== undefined}
            onPress={() => choose(choice)}
          />
          <Typography variant="fact" color="inkMuted" centered>
            {t(`recovery.${choice}.hint`)}
          </Typography>
        </Panel>
      ))}
      <Button
        kind="quiet"
        label={t(stillOpens ? 'recovery.open.label' : 'common.retry')}
        disabled={chosen !== undefined}
        onPress={onOpen}
      />
      {stillOpens && (
        <Typography variant="fact" color="inkMuted" centered>
          {t('recovery.open.hint')}
        </Typography>
      )}
    </GatePage>
  );
}
