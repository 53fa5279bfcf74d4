import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Typography from '../../components/common/Typography';
import Waiting from '../../components/common/Waiting';
import GatePage from '../../components/page/GatePage';

export default function OpeningScreen() {
  const { t } = useTranslation();
  return (
    <GatePage>
      <View>
        <Typography variant="title" heading={1} centered>
          {t('common.appName')}
        </Typography>
        <Waiting label={t('common.opening')} />
      </View>
    </GatePage>
  );
}
