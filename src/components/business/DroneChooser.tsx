import { useTranslation } from 'react-i18next';
import type { Drone } from '../../types/records';
import Button from '../common/Button';
import CheckRow from '../common/CheckRow';
import Typography from '../common/Typography';
import PageFooter from '../page/PageFooter';
import PageList from '../page/PageList';
import { useDroneSearch } from './useDroneSearch';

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
  const search = useDroneSearch(drones);
  return (
    <>
      <PageList
        data={search.found}
        header={
          <>
            <Typography variant="title" heading={2}>
              {title}
            </Typography>
            {search.field}
            {optional && (
              <CheckRow
                role="radio"
                checked={chosenId === null}
                onPress={() => onChoose(null)}
              >
                <Typography>{t('drone.none')}</Typography>
              </CheckRow>
            )}
          </>
        }
        blank={drones.length > 0 && search.noMatch}
        renderRow={({ id, name, registrationMark, serialNumber }) => (
          <CheckRow
            role="radio"
            checked={id === chosenId}
            onPress={() => onChoose(id)}
          >
            <Typography variant="strong">{name}</Typography>
            {(serialNumber ?? registrationMark) !== null && (
              <Typography variant="meta" color="inkMuted" mono>
                {serialNumber ?? registrationMark}
              </Typography>
            )}
          </CheckRow>
        )}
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
