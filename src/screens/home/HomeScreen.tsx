import DroneGlyph from 'lucide-react-native/icons/drone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useDroneSearch } from '../../components/business/useDroneSearch';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import Page from '../../components/page/Page';
import PageList from '../../components/page/PageList';
import { useWallet } from '../../store/hooks';
import { selectDrones } from '../../store/selectors/drones';
import { selectOutlook } from '../../store/selectors/home';
import type { TabProps } from '../../types/routes';
import StorageNotice from '../shared/StorageNotice';
import WrongDateNotice from '../shared/WrongDateNotice';
import BackupRow from './BackupRow';
import ControlModeButton from './ControlModeButton';
import DroneCard from './DroneCard';
import InsuranceNotice from './InsuranceNotice';
import OperatorCard from './OperatorCard';
import UnassignedCard from './UnassignedCard';
import WalletHero from './WalletHero';

export default function HomeScreen({ navigation }: TabProps<'Home'>) {
  const { t } = useTranslation();
  const drones = useWallet(selectDrones);
  const hasPapers = useWallet(
    state => selectOutlook(state).mostUrgent !== undefined,
  );
  const search = useDroneSearch(drones);
  const empty = drones.length === 0 && !hasPapers;
  const add = {
    label: t('drone.add'),
    glyph: Plus,
    onPress: () => navigation.navigate('DroneEditor'),
  };
  const firstDrone = (
    <BlankSlate
      glyph={DroneGlyph}
      title={t('home.emptyTitle')}
      message={t('home.emptyText')}
    >
      <Button {...add} />
      {empty && (
        <Button
          kind="outline"
          label={t('home.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
      )}
    </BlankSlate>
  );
  return (
    <Page
      tab
      title={t('common.appName')}
      action={drones.length > 0 && <Button kind="quiet" {...add} />}
    >
      <PageList
        // A new list starts at the top, where the notice that a deleted drone leaves is in view.
        key={drones.length}
        data={search.found}
        // A phone has room for at most four cards under the hero.
        initialNumToRender={4}
        renderRow={drone => <DroneCard drone={drone} />}
        header={
          <>
            <WrongDateNotice />
            <InsuranceNotice />
            {empty ? firstDrone : <WalletHero />}
            <OperatorCard />
            <BackupRow />
            {search.field}
          </>
        }
        blank={drones.length > 0 ? search.noMatch : !empty && firstDrone}
        footer={
          empty ? (
            <ControlModeButton kind="outline" />
          ) : (
            <>
              <UnassignedCard />
              <StorageNotice />
            </>
          )
        }
      />
    </Page>
  );
}
