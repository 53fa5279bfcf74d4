import DocumentSummary, {
  type SummaryOptions,
} from '../../components/business/DocumentSummary';
import { useWallet } from '../../store/hooks';
import { selectToday } from '../../store/selectors/documents';
import type { DocumentWithStatus } from '../../types/records';
import { useDroneNames } from './useDroneNames';

type Props = DocumentWithStatus & SummaryOptions;

/** A document's summary, with its drone's name and today's date from the store. */
export default function ConnectedSummary(props: Props) {
  const nameOf = useDroneNames();
  return (
    <DocumentSummary
      {...props}
      droneName={nameOf(props.droneIds[0])}
      today={useWallet(selectToday)}
    />
  );
}
