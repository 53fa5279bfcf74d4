import { useTranslation } from 'react-i18next';
import Page from '../../components/page/Page';

export default function ChecklistsScreen() {
  const { t } = useTranslation();
  return <Page tab title={t('common.tabs.Checklists')} />;
}
