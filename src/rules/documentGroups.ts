import type {
  CalendarDate,
  DocumentWithStatus,
  FileFacts,
  SharedDetails,
  Status,
  WalletDocument,
} from '../types/records';
import { isIssuedInFuture } from './status';

type Content = SharedDetails & FileFacts;

/** Records with the same file and the same details are one document to the user. */
export const sameDocument = (a: Content, b: Content): boolean =>
  a.fileHash === b.fileHash &&
  a.mimeType === b.mimeType &&
  a.type === b.type &&
  a.title === b.title &&
  a.issuer === b.issuer &&
  a.referenceNumber === b.referenceNumber &&
  a.issueDate === b.issueDate &&
  a.expiryDate === b.expiryDate &&
  a.reminderLeadDays === b.reminderLeadDays;

/** Each drone once. A record whose drone was deleted adds none. */
export const droneIdsOf = (records: readonly WalletDocument[]): string[] =>
  [...new Set(records.map(record => record.droneId))].filter(id => id !== null);

type Group = DocumentWithStatus & { records: WalletDocument[] };

const NONE: readonly never[] = [];

function linkRenewals(groups: readonly Group[]): void {
  const byRecordId = new Map<string, Group>();
  for (const group of groups) {
    group.records.forEach(record => byRecordId.set(record.id, group));
  }
  for (const group of groups) {
    for (const { renewsId } of group.records) {
      const old = renewsId === null ? undefined : byRecordId.get(renewsId);
      if (old && old !== group && !group.renews.includes(old)) {
        group.renews = [...group.renews, old];
        old.renewedBy = [...old.renewedBy, group];
      }
    }
  }
}

/** The documents that the user sees, in the order of their first records. */
export function groupDocuments(
  records: readonly WalletDocument[],
  today: CalendarDate,
  statusOf: (record: WalletDocument) => Status,
): readonly DocumentWithStatus[] {
  const groups: Group[] = [];
  const byFile = new Map<string, Group[]>();
  const shared = new Set<Group>();
  let hasRenewals = false;

  records.forEach(record => {
    hasRenewals ||= record.renewsId !== null;
    const candidates = byFile.get(record.fileHash);
    const found = candidates?.find(one => sameDocument(one.document, record));
    if (found) {
      found.records.push(record);
      found.isCopy ||= record.copiedAt !== null;
      shared.add(found);
      return;
    }
    const group: Group = {
      document: record,
      records: [record],
      droneIds: record.droneId === null ? NONE : [record.droneId],
      status: statusOf(record),
      notStarted: isIssuedInFuture(record.issueDate, today),
      isCopy: record.copiedAt !== null,
      renews: NONE,
      renewedBy: NONE,
    };
    groups.push(group);
    if (candidates) {
      candidates.push(group);
    } else {
      byFile.set(record.fileHash, [group]);
    }
  });

  shared.forEach(group => (group.droneIds = droneIdsOf(group.records)));
  if (hasRenewals) {
    linkRenewals(groups);
  }
  return groups;
}
