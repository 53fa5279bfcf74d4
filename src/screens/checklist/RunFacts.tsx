import { useTranslation } from 'react-i18next';
import FactGrid from '../../components/common/FactGrid';
import type { ChecklistRun } from '../../types/records';
import { useRunWords } from './useRunWords';

type Props = { run: ChecklistRun };

export default function RunFacts({ run }: Props) {
  const { t } = useTranslation();
  const { drone, started, completed } = useRunWords(run);
  return (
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
  );
}
