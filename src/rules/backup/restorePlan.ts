import type {
  Drone,
  OperatorId,
  Timestamp,
  WalletContents,
  WalletDocument,
} from '../../types/records';
import { planChecklists } from './checklistPlan';
import type { Manifest } from './format';
import {
  arriving,
  newIdsOf,
  place,
  type Fate,
  type Placement,
} from './placement';

type Records = Omit<WalletContents, 'reminders' | 'settings'>;

export type RecordKind = 'drones' | 'documents' | 'templates' | 'runs';

export type Tally = Record<Fate, number>;

/** What a restore will do, or did. */
export type RestoreSummary = {
  createdAt: Timestamp;
  tallies: Record<RecordKind | 'files', Tally>;
  /** The records that differ from the wallet's. A run goes by its checklist's name. */
  copies: { kind: RecordKind; name: string }[];
  operatorId: 'absent' | 'added' | 'same' | 'differs';
  /** The wallet's documents that get their missing or damaged file back. */
  repaired: number;
  /** Documents that arrive without a file. */
  withoutFile: number;
  /** The wallet's documents that stay unassigned although their drone comes back. */
  leftUnassigned: number;
  changesWallet: boolean;
};

/** By hash. `wanted` are the backup's files that documents use; `lacking` those of them that the wallet needs. */
export type FileSurvey = {
  wanted: ReadonlySet<string>;
  lacking: ReadonlySet<string>;
  isStored(document: WalletDocument): boolean;
};

const droneContent = (drone: Drone): string =>
  JSON.stringify([
    drone.name,
    drone.manufacturer,
    drone.model,
    drone.serialNumber,
    drone.registrationMark,
    drone.weightGrams,
    drone.notes,
  ]);

const documentContent = (document: WalletDocument): string =>
  JSON.stringify([
    document.type,
    document.title,
    document.issuer,
    document.referenceNumber,
    document.issueDate,
    document.expiryDate,
    document.reminderLeadDays,
    document.mimeType,
    document.fileSize,
    document.fileHash,
  ]);

const withFate = <R>(placements: readonly Placement<R>[], wanted: Fate) =>
  placements.filter(({ fate }) => fate === wanted);

const tallyOf = (placements: readonly Placement<unknown>[]): Tally => ({
  added: withFate(placements, 'added').length,
  copied: withFate(placements, 'copied').length,
  skipped: withFate(placements, 'skipped').length,
});

const copiesOf = <R>(
  kind: RecordKind,
  placements: readonly Placement<R>[],
  nameOf: (record: R) => string,
) =>
  withFate(placements, 'copied').map(({ record }) => ({
    kind,
    name: nameOf(record),
  }));

function operatorFate(
  theirs: OperatorId | null,
  ours: OperatorId | undefined,
): RestoreSummary['operatorId'] {
  if (!theirs || !ours) {
    return theirs ? 'added' : 'absent';
  }
  return theirs.idText === ours.idText && theirs.expiryDate === ours.expiryDate
    ? 'same'
    : 'differs';
}

/** Shared by the preview and the restore. No addition has the id of a record in the wallet. */
export function planRestore(
  { records: backup, createdAt }: Manifest,
  wallet: Records,
  { wanted, lacking, isStored }: FileSurvey,
): { additions: Records; summary: RestoreSummary } {
  const drones = place(backup.drones, wallet.drones, droneContent);
  const documents = place(backup.documents, wallet.documents, documentContent);
  const { templates, runs, ...checklists } = planChecklists(backup, wallet);
  const operatorId = operatorFate(backup.operatorId, wallet.operatorIds[0]);

  const droneIds = newIdsOf(drones);
  const relinked = <R extends { droneId: string | null }>(record: R): R => ({
    ...record,
    droneId: record.droneId && (droneIds.get(record.droneId) ?? null),
  });
  const additions: Records = {
    drones: arriving(drones),
    documents: arriving(documents).map(relinked),
    operatorIds:
      backup.operatorId && operatorId === 'added' ? [backup.operatorId] : [],
    ...checklists.additions,
    runs: checklists.additions.runs.map(relinked),
  };

  const returning = new Set<string | null>(
    drones
      .filter(({ fate }) => fate !== 'skipped')
      .map(({ record }) => record.id),
  );
  const unassigned = new Set(
    wallet.documents.filter(({ droneId }) => !droneId).map(({ id }) => id),
  );
  const names = new Map(backup.templates.map(({ id, name }) => [id, name]));

  return {
    additions,
    summary: {
      createdAt,
      operatorId,
      tallies: {
        drones: tallyOf(drones),
        documents: tallyOf(documents),
        templates: tallyOf(templates),
        runs: tallyOf(runs),
        files: {
          added: lacking.size,
          copied: 0,
          skipped: wanted.size - lacking.size,
        },
      },
      copies: [
        ...copiesOf('drones', drones, ({ name }) => name),
        ...copiesOf('documents', documents, ({ title }) => title),
        ...copiesOf('templates', templates, ({ name }) => name),
        ...copiesOf('runs', runs, run => names.get(run.templateId) ?? ''),
      ],
      repaired: wallet.documents.filter(({ fileHash }) => lacking.has(fileHash))
        .length,
      withoutFile: additions.documents.filter(
        document => !wanted.has(document.fileHash) && !isStored(document),
      ).length,
      leftUnassigned: documents.filter(
        ({ id, record }) => unassigned.has(id) && returning.has(record.droneId),
      ).length,
      changesWallet:
        lacking.size > 0 ||
        Object.values(additions).some(rows => rows.length > 0),
    },
  };
}
