import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import Page from '../../components/page/Page';
import PageList from '../../components/page/PageList';
import SectionHeading from '../../components/page/SectionHeading';
import { useWallet } from '../../store/hooks';
import { selectTemplates } from '../../store/selectors/checklists';
import type { TabProps } from '../../types/routes';
import ChecklistCard from './ChecklistCard';

export default function ChecklistsScreen({
  navigation,
}: TabProps<'Checklists'>) {
  const { t } = useTranslation();
  const templates = useWallet(selectTemplates);
  const add = {
    label: t('checklist.add'),
    glyph: Plus,
    onPress: () => navigation.navigate('ChecklistEditor'),
  };
  return (
    <Page tab title={t('common.tabs.Checklists')}>
      <PageList
        data={templates}
        renderRow={template => <ChecklistCard template={template} />}
        header={
          templates.length > 0 && (
            <SectionHeading
              title={t('checklist.count', { count: templates.length })}
              action={<Button kind="flush" {...add} />}
            />
          )
        }
        blank={
          <BlankSlate
            glyph={ListChecks}
            title={t('checklist.emptyTitle')}
            message={t('checklist.emptyText')}
          >
            <Button {...add} />
          </BlankSlate>
        }
      />
    </Page>
  );
}
