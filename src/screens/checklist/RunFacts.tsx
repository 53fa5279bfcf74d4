import { useTranslation } from 'react-i18next';
import FactGrid from '../../components/common/FactGrid';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import { useWallet } from '../../store/hooks';
import { selectTemplate } from '../../store/selectors/checklists';
import type { ChecklistRun } from '../../types/records';
import { useRunWords } from './useRunWords';

type Props = { run: ChecklistRun };

/** A run's checklist, drone and times. */
export default function RunFacts({ run }: Props) {
  const { t } = useTranslation();
  const template = useWallet(state => selectTemplate(state, run.templateId));
  const wordsOf = useRunWords(run.templateId);
  const { drone, started, completed } = wordsOf(run);
  return (
    <Panel>
      <Typography variant="title" heading={2}>
        {template?.name}
      </Typography>
      <FactGrid
        facts={[
          {
            label: t('checklist.run.drone'),
            value: drone,
            wide: completed !== null,
          },
          { label: t('checklist.run.started'), value: started },
          { label: t('checklist.run.completed'), value: completed },
        ]}
      />
    </Panel>
  );
}
