import { useTranslation } from 'react-i18next';
import Page from '../../components/page/Page';
import PageScroll from '../../components/page/PageScroll';
import DisclaimerText from '../start/DisclaimerText';

export default function DisclaimerTextScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.pages.DisclaimerText')}>
      {/* It holds no control, so a keyboard needs this to scroll it. */}
      <PageScroll tabIndex={0}>
        <DisclaimerText />
      </PageScroll>
    </Page>
  );
}
