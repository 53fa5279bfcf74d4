import { useTranslation } from 'react-i18next';
import Notice from '../../components/common/Notice';
import Page from '../../components/page/Page';
import DocumentsByType from '../shared/DocumentsByType';

export default function UnassignedDocumentsScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('home.unassigned')}>
      <DocumentsByType
        droneId={null}
        blank={<Notice tone="info" title={t('home.noneUnassigned')} />}
      />
    </Page>
  );
}
