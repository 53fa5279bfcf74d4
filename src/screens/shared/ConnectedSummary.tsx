import DocumentSummary from '../../components/business/DocumentSummary';
import { useWallet } from '../../store/hooks';
import { selectToday } from '../../store/selectors/documents';
import { selectDrone } from '../../store/selectors/drones';
import type { DocumentWithStatus } from '../../types/records';

type Props = DocumentWithStatus & { large?: boolean };

/** A document's summary, with its drone's name and today's date from the store. */
export default function ConnectedSummary(props: Props) {
  const droneName = useWallet(
    state => selectDrone(state, props.document.droneId)?.name,
  );
  return (
    <DocumentSummary
      {...props}
      droneName={droneName}
      today={useWallet(selectToday)}
    />
  );
}
