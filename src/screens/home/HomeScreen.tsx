import DroneGlyph from 'lucide-react-native/icons/drone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useDroneSearch } from '../../components/business/useDroneSearch';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import Page from '../../components/page/Page';
import PageList from '../../components/page/PageList';
import SectionHeading from '../../components/page/SectionHeading';
import { useWallet } from '../../store/hooks';
import { selectDrones } from '../../store/selectors/drones';
import type { TabProps } from '../../types/routes';
import DroneCard from './DroneCard';
import InsuranceNotice from './InsuranceNotice';
import OperatorCard from './OperatorCard';
import WalletHero from './WalletHero';

export default function HomeScreen({ navigation }: TabProps<'Home'>) {
  const { t } = useTranslation();
  const drones = useWallet(selectDrones);
  const search = useDroneSearch(drones);
  const add = {
    label: t('drone.add'),
    glyph: Plus,
    onPress: () => navigation.navigate('DroneEditor'),
  };
  return (
    <Page tab title={t('common.appName')}>
      <PageList
        data={search.found}
        // Under the hero, a phone has room for no more.
        initialNumToRender={4}
        renderRow={drone => <DroneCard drone={drone} />}
        header={
          <>
            <WalletHero />
            <OperatorCard />
            <InsuranceNotice />
            {drones.length > 0 && (
              <SectionHeading
                title={t('home.drones')}
                action={<Button kind="flush" {...add} />}
              />
            )}
            {search.field}
          </>
        }
        blank={
          drones.length > 0 ? (
            search.noMatch
          ) : (
            <BlankSlate
              glyph={DroneGlyph}
              title={t('home.emptyTitle')}
              message={t('home.emptyText')}
            >
              <Button {...add} />
            </BlankSlate>
          )
        }
      />
    </Page>
  );
}
