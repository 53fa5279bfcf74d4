// The phone's library passes on SQLite's message and no code.

/** A damaged page, a row that cannot be read, or a schema that is not the one the migrations made. */
const DAMAGE =
  /malformed|not a database|unsupported file format|readonly database|cannot hold BLOB|no such (table|column|collation)|has no column|already exists|duplicate column|foreign key mismatch|ON CONFLICT clause/;

/** SQLite gives the last two messages when it cannot create or write its journal. */
const NO_ROOM = /disk is full|unable to open database file|disk I\/O error/;

export const isDamage = (error: unknown): boolean => DAMAGE.test(String(error));

export const mayBeFullDisk = (error: unknown): boolean =>
  NO_ROOM.test(String(error));
