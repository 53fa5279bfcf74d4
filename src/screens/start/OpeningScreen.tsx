import { useTranslation } from 'react-i18next';
import Waiting from '../../components/common/Waiting';
import GatePage from '../../components/page/GatePage';

export default function OpeningScreen() {
  const { t } = useTranslation();
  return (
    <GatePage>
      <Waiting label={t('common.opening')} />
    </GatePage>
  );
}
