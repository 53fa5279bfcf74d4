import type { DocumentType } from '../types/records';

/** Such a document is saved only with a drone. It is without one only after its drone was deleted. */
export function needsDrone(type: DocumentType): boolean {
  return type === 'insurance';
}
