import {NativeModules} from 'react-native';
import {openLegacyDatabase} from '../../support/legacySqlite';

let database;

const createInsert = (amount, note = null) => ({
  sql: 'INSERT INTO line (amount, note) VALUES (?, ?)',
  params: [amount, note],
});
const selectLines = () => database.query('SELECT amount, note FROM line');

beforeEach(async () => {
  database = await openLegacyDatabase();
  await database.batch([
    {
      sql: 'CREATE TABLE line (id INTEGER PRIMARY KEY, amount INTEGER NOT NULL, note TEXT)',
    },
    {sql: 'CREATE TABLE part (line_id INTEGER REFERENCES line (id))'},
  ]);
});

describe('device database', () => {
  it('commits every statement of a batch', async () => {
    await database.batch([createInsert(1, ''), createInsert(2)]);

    expect(await selectLines()).toEqual([
      {amount: 1, note: ''},
      {amount: 2, note: null},
    ]);
  });

  it('rolls back a batch in which one statement fails', async () => {
    const statements = [createInsert(1), createInsert(null), createInsert(3)];

    await expect(database.batch(statements)).rejects.toThrow('NOT NULL');
    expect(await selectLines()).toEqual([]);
  });

  it('accepts an empty batch', async () => {
    await expect(database.batch([])).resolves.toBeUndefined();
  });

  it('commits a batch of 20,000 statements', async () => {
    await database.batch(
      Array.from({length: 20_000}, () => createInsert(1, 'x'.repeat(500))),
    );

    expect(await database.query('SELECT COUNT(*) AS count FROM line')).toEqual([
      {count: 20_000},
    ]);
  });

  it('enforces foreign keys', async () => {
    await expect(
      database.batch([{sql: 'INSERT INTO part VALUES (7)'}]),
    ).rejects.toThrow('FOREIGN KEY');
  });

  it('reads the largest safe integer exactly', async () => {
    await database.batch([createInsert(Number.MAX_SAFE_INTEGER)]);

    expect((await selectLines())[0].amount).toBe(Number.MAX_SAFE_INTEGER);
  });

  it('stores text unchanged', async () => {
    const note = "Đurđa's ćevapi, Ђурђа, ₿ 🥐'); DROP TABLE line; --";
    await database.batch([createInsert(1, note)]);

    expect((await selectLines())[0].note).toBe(note);
  });

  it('rejects an invalid query with the cause', async () => {
    await expect(database.query('SELECT * FROM missing')).rejects.toThrow(
      'no such table: missing',
    );
  });
});

// Without the patch that `patch-package` applies, these calls never settle.
describe('patched driver', () => {
  const TIMEOUT_MS = 10_000;

  it.each([
    ['query', () => selectLines()],
    ['batch', () => database.batch([createInsert(1)])],
  ])(
    'rejects a %s that the native module refuses',
    async (_name, execute) => {
      NativeModules.SQLite.backgroundExecuteSqlBatch = (
        _args,
        _onSuccess,
        onError,
      ) => onError('database not open');

      await expect(execute()).rejects.toThrow('database not open');
    },
    TIMEOUT_MS,
  );
});

describe('legacy SQLite module', () => {
  it('binds query parameters as text and null as an empty string', async () => {
    expect(await database.query('SELECT ? AS a, ? AS b', [5, null])).toEqual([
      {a: '5', b: ''},
    ]);
  });

  it('binds the parameters of REPLACE as text', async () => {
    await database.batch([
      {sql: 'REPLACE INTO line (amount, note) VALUES (1, ?)', params: [null]},
    ]);

    expect(await selectLines()).toEqual([{amount: 1, note: ''}]);
  });

  it('rejects more than 999 parameters', async () => {
    const params = Array(1000).fill(1);
    const sql = `SELECT 1 IN (${params.map(() => '?').join()})`;

    await expect(database.query(sql, params)).rejects.toThrow(
      'too many SQL variables',
    );
  });

  it.each([
    'SELECT SUM(amount) OVER () FROM line',
    'SELECT IIF(1, 2, 3)',
    'SELECT (1, 2) < (3, 4)',
    'INSERT INTO line (amount) VALUES (1) ON CONFLICT DO NOTHING',
  ])('rejects the newer syntax of %s', async sql => {
    await expect(database.query(sql)).rejects.toThrow(
      /syntax error|no such function/,
    );
  });
});
