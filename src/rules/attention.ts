import { DOCUMENT_TYPES, STATUSES_WORST_FIRST } from '../constants';
import type {
  CalendarDate,
  DocumentType,
  DocumentWithStatus,
  OperatorId,
  Status,
} from '../types/records';
import { compareCodeUnits } from '../utils/sortedRows';
import { awaitsStart, stillCounts, type Scope } from './renewal';
import { statusOf, type StatusDay } from './status';

/** A status, or a start date that matters more than the status does. */
export type Condition = Status | 'not_started';

const URGENCY: Record<Condition, number> = {
  file_missing: 5,
  expired: 4,
  expiring: 3,
  not_started: 2,
  no_expiry: 1,
  valid: 0,
};

export const needsAttention = (condition: Condition): boolean =>
  URGENCY[condition] >= URGENCY.not_started;

const conditionOf = (one: DocumentWithStatus, scope?: Scope): Condition =>
  one.notStarted && !needsAttention(one.status) && awaitsStart(one, scope)
    ? 'not_started'
    : one.status;

/** A document, or without one the operator ID. `date` is its start if it has not started, and else its expiry. */
export type Finding = {
  condition: Condition;
  date: CalendarDate | null;
  document?: DocumentWithStatus['document'];
};

const findingOf = (
  { document }: DocumentWithStatus,
  condition: Condition,
): Finding => ({
  condition,
  date: condition === 'not_started' ? document.issueDate : document.expiryDate,
  document,
});

const mostUrgentFirst = (a: Finding, b: Finding): number =>
  URGENCY[b.condition] - URGENCY[a.condition] ||
  compareCodeUnits(a.date ?? '', b.date ?? '');

export type WalletOutlook = {
  /** Of the documents that still count. */
  counts: Record<Condition, number>;
  /** With the operator ID, as are the fields below. */
  attentionCount: number;
  mostUrgent: Finding | undefined;
  nextToExpire: Finding | undefined;
};

/** All of Home's figures, in one pass over documents that are sorted by expiry. */
export function walletOutlook(
  documents: readonly DocumentWithStatus[],
  operator: OperatorId | undefined,
  day: StatusDay,
): WalletOutlook {
  const counts = {
    file_missing: 0,
    expired: 0,
    expiring: 0,
    not_started: 0,
    no_expiry: 0,
    valid: 0,
  };
  // The first document in each condition.
  const findings: Finding[] = [];
  documents.forEach(one => {
    if (stillCounts(one)) {
      const condition = conditionOf(one);
      counts[condition] += 1;
      if (counts[condition] === 1) {
        findings.push(findingOf(one, condition));
      }
    }
  });

  let attentionCount =
    counts.file_missing + counts.expired + counts.expiring + counts.not_started;
  if (operator) {
    const condition = statusOf(operator, true, day);
    findings.unshift({ condition, date: operator.expiryDate });
    attentionCount += needsAttention(condition) ? 1 : 0;
  }
  findings.sort(mostUrgentFirst);
  return {
    counts,
    attentionCount,
    mostUrgent: findings[0],
    nextToExpire: findings.find(({ condition }) => condition === 'valid'),
  };
}

/** The worst status among the documents that still count for a drone, or for none. */
export function badgeOf(
  documents: readonly DocumentWithStatus[],
  droneId: string | null,
) {
  const counted = documents.filter(one => stillCounts(one, droneId));
  return {
    status: STATUSES_WORST_FIRST.find(status =>
      counted.some(one => one.status === status),
    ),
    notStarted: counted.some(one => awaitsStart(one, droneId)),
  };
}

/** For each type, the most urgent of the documents that still count. They come sorted by expiry, which settles a tie. */
export function findingsByType(
  documents: readonly DocumentWithStatus[],
  droneId: string | null,
): Map<DocumentType, Finding> {
  const worst: Partial<Record<DocumentType, Finding>> = {};
  documents.forEach(one => {
    const { type } = one.document;
    const condition = conditionOf(one, droneId);
    const before = worst[type];
    if (
      (!before || URGENCY[condition] > URGENCY[before.condition]) &&
      stillCounts(one, droneId)
    ) {
      worst[type] = findingOf(one, condition);
    }
  });
  return new Map(
    DOCUMENT_TYPES.flatMap(type => {
      const finding = worst[type];
      return finding ? [[type, finding] as const] : [];
    }),
  );
}

export const hasInsurance = (
  documents: readonly DocumentWithStatus[],
): boolean => documents.some(({ document }) => document.type === 'insurance');
