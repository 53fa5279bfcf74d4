import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Page from '../../components/page/Page';
import PageScroll from '../../components/page/PageScroll';
import type { TabProps } from '../../types/routes';
import AppLockRow from '../lock/AppLockRow';
import StorageNotice from '../shared/StorageNotice';
import { useSettingValues } from './useSettingValues';

const GLYPHS = {
  Reminders: Bell,
  Backup: Archive,
  Restore: ArchiveRestore,
  Diagnostics: Activity,
  DisclaimerText: Scale,
  About: Info,
};

export default function SettingsScreen({ navigation }: TabProps<'Settings'>) {
  const { t } = useTranslation();
  const values = useSettingValues();
  const rowFor = (route: keyof typeof GLYPHS) => (
    <ListRow
      glyph={GLYPHS[route]}
      label={t(`settings.pages.${route}`)}
      value={values[route]}
      onPress={() => navigation.navigate(route)}
    />
  );
  return (
    <Page tab title={t('common.tabs.Settings')}>
      <PageScroll>
        <RowGroup caption={t('settings.groups.security')}>
          <AppLockRow />
        </RowGroup>
        <RowGroup caption={t('settings.groups.notifications')}>
          {rowFor('Reminders')}
        </RowGroup>
        <RowGroup caption={t('settings.groups.wallet')}>
          {rowFor('Backup')}
          {rowFor('Restore')}
        </RowGroup>
        <StorageNotice />
        <RowGroup caption={t('settings.groups.app')}>
          {rowFor('Diagnostics')}
          {rowFor('DisclaimerText')}
          {rowFor('About')}
        </RowGroup>
      </PageScroll>
    </Page>
  );
}
