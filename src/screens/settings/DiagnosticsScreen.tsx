import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import Page from '../../components/page/Page';
import PageScroll from '../../components/page/PageScroll';
import { useServices } from '../../store/hooks';

export default function DiagnosticsScreen() {
  const { t } = useTranslation();
  const mode = useServices().about.sendsDiagnostics() ? 'sent' : 'unsent';
  return (
    <Page title={t('settings.pages.Diagnostics')}>
      {/* It holds no control, so a keyboard needs this to scroll it. */}
      <PageScroll tabIndex={0}>
        <Notice
          tone="info"
          title={t(`settings.diagnostics.${mode}.title`)}
          message={t(`settings.diagnostics.${mode}.message`)}
        />
        <RowGroup caption={t('settings.diagnostics.holds')}>
          <ListRow label={t('settings.diagnostics.errorType')} />
          <ListRow label={t('settings.diagnostics.frames')} />
          <ListRow label={t('settings.diagnostics.version')} />
        </RowGroup>
        <RowGroup caption={t('settings.diagnostics.neverHolds')}>
          <ListRow label={t('settings.diagnostics.documents')} />
          <ListRow label={t('settings.diagnostics.identifiers')} />
        </RowGroup>
      </PageScroll>
    </Page>
  );
}
