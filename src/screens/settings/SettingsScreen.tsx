import { useTranslation } from 'react-i18next';
import Page from '../../components/page/Page';
import PageScroll from '../../components/page/PageScroll';
import DisclaimerText from '../start/DisclaimerText';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Page tab title={t('common.tabs.Settings')}>
      <PageScroll>
        <DisclaimerText />
      </PageScroll>
    </Page>
  );
}
