import { openDatabase } from '../../src/device/sql';
import { freshPhone, quit } from '../support/handset';
import { PLATFORMS } from '../support/phone/phone';

describe.each(PLATFORMS)('SQL on %s', platform => {
  let sql;

  beforeEach(async () => {
    freshPhone({ platform });
    sql = await openDatabase();
    await sql.execute('CREATE TABLE t (value)');
  });

  test('values come back as they were bound', async () => {
    const values = ["🚁 مرحبا '); --", 52428800, 0.5, null];
    await sql.execute('INSERT INTO t VALUES (?), (?), (?), (?)', values);
    expect(await sql.execute('SELECT value FROM t')).toEqual(
      values.map(value => ({ value })),
    );
  });

  test('a statement without rows gives none, and a bad one rejects', async () => {
    expect(await sql.execute('DELETE FROM t')).toEqual([]);
    await expect(sql.execute('DELETE FROM absent')).rejects.toThrow('absent');
  });

  test('only what was committed outlives the process', async () => {
    await sql.execute('INSERT INTO t VALUES (1)');
    await sql.execute('BEGIN');
    await sql.execute('INSERT INTO t VALUES (2)');
    quit();
    const reopened = await openDatabase();
    expect(await reopened.execute('SELECT * FROM t')).toEqual([{ value: 1 }]);
  });
});

test.each([
  "SELECT concat('a', 'b')",
  "SELECT jsonb('1')",
  'SELECT group_concat(1 ORDER BY 1)',
  'SELECT 1_000',
])('any test fails on SQL too new for the phone: %s', async statement => {
  const sql = await openDatabase();
  await expect(sql.execute(statement)).rejects.toThrow('not in SQLite 3.39');
});
