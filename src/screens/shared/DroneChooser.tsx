import { useTranslation } from 'react-i18next';
import type { Drone } from '../../types/records';
import Button from '../../components/common/Button';
import CheckRow from '../../components/common/CheckRow';
import Typography from '../../components/common/Typography';
import PageFooter from '../../components/page/PageFooter';
import DroneOptions from './DroneOptions';

export type DroneChoice = {
  title: string;
  drones: readonly Drone[];
  /** Null is "No drone". */
  chosenId?: string | null;
  /** Offers "No drone". */
  optional?: boolean;
};

type Props = DroneChoice & { onChoose: (droneId?: string | null) => void };

/** The content of a sheet that picks one drone. */
export default function DroneChooser({
  title,
  drones,
  chosenId,
  optional,
  onChoose,
}: Props) {
  const { t } = useTranslation();
  return (
    <>
      <DroneOptions
        role="radio"
        title={title}
        drones={drones}
        isChecked={id => id === chosenId}
        onPress={onChoose}
        firstRow={
          optional && (
            <CheckRow
              role="radio"
              checked={chosenId === null}
              onPress={() => onChoose(null)}
            >
              <Typography>{t('drone.none')}</Typography>
            </CheckRow>
          )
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
