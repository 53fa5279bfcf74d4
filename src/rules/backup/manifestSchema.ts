import Joi from 'joi';
import {
  FILE_EXTENSIONS,
  MAX_FILE_BYTES,
  MAX_FILE_NAME,
} from '../../constants';
import { isCalendarDate } from '../calendar';
import { checklistItemText, checklistName } from '../validation/checklist';
import { DOCUMENT_FIELDS } from '../validation/document';
import { DRONE_FIELDS } from '../validation/drone';
import { optional } from '../validation/fields';
import { OPERATOR_FIELDS } from '../validation/operator';
import { FORMAT_VERSION, type BackupRecords, type Manifest } from './format';

const INSTANT = /^(.{10})T((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d)(?:\.(\d+))?Z$/;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export type RowList = Exclude<keyof BackupRecords, 'operatorId'>;

/** A manifest whose lists of records are yet to be validated. */
export type Outline = Omit<Manifest, 'records'> & {
  records: Pick<BackupRecords, 'operatorId'> & Record<RowList, unknown[]>;
};

type Schemas = {
  outline: Joi.ObjectSchema<Outline>;
  rows: { [List in RowList]: Joi.ArraySchema<BackupRecords[List]> };
};

const STRIPPED = { stripUnknown: { objects: true } };

function buildSchemas(): Schemas {
  const uuid = Joi.string().pattern(UUID);
  const id = uuid.required();
  const whole = Joi.number().strict().integer().required();
  const size = whole.min(1).max(MAX_FILE_BYTES);
  // A stored file's name is made of it.
  const sha256 = Joi.string()
    .pattern(/^[0-9a-f]{64}$/)
    .required();

  // Always stored with milliseconds, so that instants compare as text.
  const instant = Joi.string().custom((value: string, helpers) => {
    const [, day = '', time, fraction = ''] = INSTANT.exec(value) ?? [];
    return isCalendarDate(day)
      ? `${day}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}Z`
      : helpers.error('any.invalid');
  });
  const stamp = instant.required();

  const listOf = (fields: Joi.SchemaMap) =>
    Joi.array().items(Joi.object(fields)).required();
  const rowsOf = (fields: Joi.SchemaMap) =>
    listOf({ id, ...fields }).prefs(STRIPPED);

  // One rule for the whole list, since ticks can outnumber every other value in a manifest.
  const tickedIds = Joi.array().custom((ids: unknown[], helpers) =>
    ids.every(one => typeof one === 'string' && UUID.test(one)) &&
    new Set(ids).size === ids.length
      ? ids
      : helpers.error('any.invalid'),
  );

  const rows = {
    drones: rowsOf({
      ...DRONE_FIELDS,
      copiedAt: optional(instant),
      createdAt: stamp,
      updatedAt: stamp,
    }),
    documents: rowsOf({
      ...DOCUMENT_FIELDS,
      // A code point takes up to two of the units that joi counts.
      fileName: Joi.string()
        .max(2 * MAX_FILE_NAME)
        .required(),
      mimeType: Joi.valid(...Object.keys(FILE_EXTENSIONS)).required(),
      fileSize: size,
      fileHash: sha256,
      renewsId: optional(uuid),
      copiedAt: optional(instant),
      createdAt: stamp,
      updatedAt: stamp,
    }),
    templates: rowsOf({ name: checklistName, createdAt: stamp }),
    items: rowsOf({
      templateId: id,
      position: whole.min(0),
      text: checklistItemText,
    }),
    runs: rowsOf({
      templateId: id,
      droneId: optional(uuid),
      startedAt: stamp,
      completedAt: optional(instant),
      checkedItemIds: tickedIds.required(),
    }),
  };

  const outline = Joi.object<Outline>({
    formatVersion: Joi.valid(FORMAT_VERSION).required(),
    createdAt: stamp,
    appSchemaVersion: whole.min(1),
    records: Joi.object({
      operatorId: optional(
        Joi.object({ id, ...OPERATOR_FIELDS, updatedAt: stamp }),
      ),
      ...Object.fromEntries(
        Object.keys(rows).map(list => [list, Joi.array().required()]),
      ),
    }).required(),
    files: listOf({ fileName: Joi.string().required(), sha256, size })
      .unique('fileName')
      .unique('sha256'),
  }).prefs(STRIPPED);

  return { outline, rows };
}

let schemas: Schemas | undefined;

/** Built on demand, which keeps it out of the app's start. */
export const manifestSchemas = () => (schemas ??= buildSchemas());
