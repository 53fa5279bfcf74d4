import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import PageFooter from '../../components/page/PageFooter';
import PageScroll from '../../components/page/PageScroll';
import type { ChecklistRun } from '../../types/records';
import RunFacts from './RunFacts';
import { useRunWords } from './useRunWords';

type Props = { run: ChecklistRun; children: ReactNode };

/** Lists no items: a run stores their ids only, and their words may have been edited since. */
export default function CompletedRun({ run, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wordsOf = useRunWords(run.templateId);
  const title = t('checklist.run.completedTitle');
  useAnnouncement(title);
  return (
    <>
      <PageScroll>
        <Notice tone="good" title={title} message={wordsOf(run).ticks} />
        <RunFacts run={run} />
        {children}
      </PageScroll>
      <PageFooter>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </PageFooter>
    </>
  );
}
