import { mockSqlite } from './native/sqlite';
import type { Database } from '../../src/services/database';

const SCHEMA = [
  { sql: 'CREATE TABLE song (id INTEGER PRIMARY KEY, name TEXT)' },
  { sql: 'CREATE TABLE chord (songId REFERENCES song ON DELETE CASCADE)' },
];
const addSong = (id: number, name: string | null) => ({
  sql: 'INSERT INTO song VALUES (?, ?)',
  params: [id, name],
});

let database: Database;

function loadJavaScript(): void {
  jest.resetModules();
  database = require('../database').createDatabase();
}

beforeEach(loadJavaScript);

test('calls made together share one connection and keep their order', async () => {
  const [, rows] = await Promise.all([
    database.batch([...SCHEMA, addSong(1, 'Águas'), addSong(2, null)]),
    database.query('SELECT name FROM song WHERE id >= ?', [1]),
  ]);
  expect(rows).toEqual([{ name: 'Águas' }, { name: null }]);
});

test('foreign keys are on', async () => {
  await database.batch(SCHEMA);
  await expect(database.query('INSERT INTO chord VALUES (7)')).rejects.toThrow(
    'FOREIGN KEY',
  );
});

test('temporary data stays in memory', async () => {
  const MEMORY = 2;
  expect(await database.query('PRAGMA temp_store')).toEqual([
    { temp_store: MEMORY },
  ]);
});

test('a statement with an empty list of parameters still runs', async () => {
  await database.batch([
    ...SCHEMA,
    addSong(1, 'Gone'),
    { sql: 'DELETE FROM song', params: [] },
  ]);
  expect(await database.query('SELECT * FROM song')).toEqual([]);
});

test('an empty batch succeeds', async () => {
  await expect(database.batch([])).resolves.toBeUndefined();
});

test('a full disk is named, and leaves none of the batch', async () => {
  await database.batch(SCHEMA);
  await database.query('PRAGMA max_page_count = 4');
  await expect(
    database.batch([addSong(1, 'Fits'), addSong(2, 'x'.repeat(50_000))]),
  ).rejects.toThrow('Not enough storage');
  expect(await database.query('SELECT * FROM song')).toEqual([]);
});

test('a database that will not open rejects, and the next call tries again', async () => {
  mockSqlite.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(database.query('SELECT 1')).rejects.toThrow('unable to open');
  expect(await database.query('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});

test('it opens again after Metro reloads the app', async () => {
  await database.query('SELECT 1');
  loadJavaScript();
  expect(await database.query('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});
