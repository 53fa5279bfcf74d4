import { useWallet } from '../../store/hooks';
import {
  allLookTheSame,
  selectDocumentsOf,
} from '../../store/selectors/documents';

/** A drone's documents, or with null those that have none. A change to other documents draws nothing again. */
export const useDocumentsOf = (droneId: string | null) =>
  useWallet(state => selectDocumentsOf(state, droneId), allLookTheSame);
