import { useSheets } from '../../components/sheet/useSheets';
import DroneChooser, { type DroneChoice } from './DroneChooser';

/** Asks for a drone. Gives its id, null for "No drone", or undefined for Cancel. */
export function useDroneChooser(): (
  choice: DroneChoice,
) => Promise<string | null | undefined> {
  const { present } = useSheets();
  return choice =>
    present<string | null>(choice.title, close => (
      <DroneChooser {...choice} onChoose={close} />
    ));
}
