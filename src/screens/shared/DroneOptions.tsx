import type { ReactNode } from 'react';
import type { Drone } from '../../types/records';
import CheckRow from '../../components/common/CheckRow';
import Typography from '../../components/common/Typography';
import PageList from '../../components/page/PageList';
import SectionHeading from '../../components/page/SectionHeading';
import { useDroneSearch } from '../../components/business/useDroneSearch';
import { useDroneNames } from './useDroneNames';

type Props = {
  role: 'checkbox' | 'radio';
  title: string;
  /** A button beside the title. */
  action?: ReactNode;
  /** Such as "All drones". It is left out while a search hides some. */
  firstRow: ReactNode;
  drones: readonly Drone[];
  isChecked: (droneId: string) => boolean;
  onPress: (droneId: string) => void;
};

/** The list in a sheet that chooses drones, with a search once it is long. */
export default function DroneOptions({
  role,
  title,
  action,
  firstRow,
  drones,
  isChecked,
  onPress,
}: Props) {
  const nameOf = useDroneNames();
  const search = useDroneSearch(drones);
  return (
    <PageList
      data={search.found}
      initialNumToRender={12}
      header={
        <>
          <SectionHeading title={title} action={action} />
          {search.field}
          {search.found.length === drones.length && firstRow}
        </>
      }
      blank={drones.length > 0 && search.noMatch}
      renderRow={drone => (
        <CheckRow
          role={role}
          checked={isChecked(drone.id)}
          onPress={() => onPress(drone.id)}
        >
          <Typography variant="strong">{nameOf(drone.id)}</Typography>
        </CheckRow>
      )}
    />
  );
}
