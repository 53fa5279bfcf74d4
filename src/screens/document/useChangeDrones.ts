import { needsDrone } from '../../rules/linking';
import { useServices } from '../../store/hooks';
import type { DocumentWithStatus } from '../../types/records';
import { useAttempt } from '../shared/useAttempt';
import { useDronesChoice } from './useDronesChoice';

/** Asks which drones a stored document covers, and saves the answer. */
export function useChangeDrones() {
  const { documents } = useServices();
  const { attempt } = useAttempt();
  const { chooseDrones } = useDronesChoice();
  return ({ document, droneIds }: DocumentWithStatus) =>
    attempt(async () => {
      const chosen = await chooseDrones(droneIds, needsDrone(document.type));
      if (chosen) {
        await documents.setDrones(document.id, chosen);
      }
    });
}
