import { useTranslation } from 'react-i18next';
import type { Drone } from '../../types/records';
import Button from '../../components/common/Button';
import CheckRow from '../../components/common/CheckRow';
import Typography from '../../components/common/Typography';
import PageFooter from '../../components/page/PageFooter';
import DroneOptions from '../shared/DroneOptions';

type Props = {
  title: string;
  drones: readonly Drone[];
  /** Gets a drone's id, null for "No drone", or undefined for Cancel. */
  onChoose: (droneId?: string | null) => void;
};

/** The content of the sheet that picks a run's drone. */
export default function DroneChooser({ title, drones, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <DroneOptions
        role="radio"
        title={title}
        drones={drones}
        isChecked={() => false}
        onPress={onChoose}
        firstRow={
          <CheckRow role="radio" checked={false} onPress={() => onChoose(null)}>
            <Typography>{t('drone.none')}</Typography>
          </CheckRow>
        }
      />
      <PageFooter>
        <Button
          kind="quiet"
          label={t('common.cancel')}
          onPress={() => onChoose()}
        />
      </PageFooter>
    </>
  );
}
