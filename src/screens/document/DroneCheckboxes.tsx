import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ButtonPair from '../../components/common/ButtonPair';
import CheckRow from '../../components/common/CheckRow';
import Typography from '../../components/common/Typography';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import PageFooter from '../../components/page/PageFooter';
import { useWallet } from '../../store/hooks';
import { selectDrones } from '../../store/selectors/drones';
import DroneOptions from '../shared/DroneOptions';

export type DronesAnswer = {
  droneIds: readonly string[];
  /** The user wants to add a drone, and then to go on choosing. */
  addDrone: boolean;
};

type Props = {
  initialIds: readonly string[];
  /** Done needs at least one drone. */
  required: boolean;
  onAnswer: (answer?: DronesAnswer) => void;
};

/** The content of a sheet that picks the drones that a document covers. */
export default function DroneCheckboxes({
  initialIds,
  required,
  onAnswer,
}: Props) {
  const { t } = useTranslation();
  const drones = useWallet(selectDrones);
  const [ticked, setTicked] = useState(() => new Set(initialIds));
  const [triedDone, setTriedDone] = useState(false);
  const allIds = drones.map(drone => drone.id);
  const droneIds = allIds.filter(id => ticked.has(id));
  const allTicked = droneIds.length === drones.length;
  const lacksDrone = required && droneIds.length === 0;
  const error =
    triedDone && lacksDrone ? t('document.problems.droneRequired') : undefined;
  useAnnouncement(error);

  const toggle = (id: string) =>
    setTicked(before => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });

  return (
    <>
      <DroneOptions
        role="checkbox"
        title={t('document.drones.title')}
        action={
          <Button
            kind="flush"
            glyph={Plus}
            label={t('drone.add')}
            onPress={() => onAnswer({ droneIds, addDrone: true })}
          />
        }
        drones={drones}
        isChecked={id => ticked.has(id)}
        onPress={toggle}
        firstRow={
          drones.length === 0 ? (
            <Typography color="inkMuted">
              {t('document.drones.noneYet')}
            </Typography>
          ) : (
            <CheckRow
              role="checkbox"
              checked={allTicked}
              onPress={() => setTicked(new Set(allTicked ? [] : allIds))}
            >
              <Typography>{t('document.drones.all')}</Typography>
            </CheckRow>
          )
        }
      />
      <PageFooter>
        {error ? (
          <Typography role="alert" variant="caption" color="danger" centered>
            {error}
          </Typography>
        ) : (
          drones.length > 1 && (
            <Typography variant="caption" color="inkMuted" centered>
              {t('document.drones.chosen', {
                chosen: droneIds.length,
                total: drones.length,
              })}
            </Typography>
          )
        )}
        <ButtonPair>
          <Button
            kind="quiet"
            label={t('common.cancel')}
            onPress={() => onAnswer()}
          />
          <Button
            label={t('common.done')}
            onPress={() =>
              lacksDrone
                ? setTriedDone(true)
                : onAnswer({ droneIds, addDrone: false })
            }
          />
        </ButtonPair>
      </PageFooter>
    </>
  );
}
