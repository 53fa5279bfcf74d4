import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../components/common/Button';
import HeroBanner from '../../components/common/HeroBanner';
import Typography from '../../components/common/Typography';
import GatePage from '../../components/page/GatePage';
import SectionHeading from '../../components/page/SectionHeading';
import { useServices } from '../../store/hooks';
import { deviceStateChanged } from '../../store/slices/deviceState';
import DisclaimerText from './DisclaimerText';

export default function DisclaimerScreen() {
  const { t } = useTranslation();
  const { disclaimer } = useServices();
  const dispatch = useDispatch();

  async function accept(): Promise<void> {
    await disclaimer.accept();
    dispatch(deviceStateChanged({ disclaimerAccepted: true }));
  }

  return (
    <GatePage>
      <HeroBanner
        eyebrow={t('common.disclaimer.welcome')}
        title={t('common.appName')}
        heading={1}
      >
        <Typography color="bannerInk">{t('common.disclaimer.lead')}</Typography>
      </HeroBanner>
      <SectionHeading title={t('common.disclaimer.title')} />
      <DisclaimerText />
      <Button label={t('common.disclaimer.continue')} onPress={accept} />
    </GatePage>
  );
}
