import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createMemoryDatabase } from '../../../test/standIns/database';
import { createFailingDisk } from '../../../test/standIns/failingDisk';
import { createMemoryFiles } from '../../../test/standIns/files';
import { deleteProject } from '../deleteProject';
import { openProject } from '../openProject';
import { migrate, schemaVersionOf } from '../storage/migrate';
import { takePathOf } from '../storage/paths';
import { MIGRATIONS } from '../storage/schema';
import { CORRECTED, PRACTICE } from './savedSong';
import { createStorage, launch, storedPaths, wavOf } from './testApp';

const SCHEMA_QUERY = 'SELECT sql FROM sqlite_schema ORDER BY name';
const TAKE = takePathOf({
  id: 'left-behind',
  startedAt: new Date('2025-01-07T19:30'),
});

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'a version %i database opens whole',
  async version => {
    const database = createMemoryDatabase(
      readFileSync(join(__dirname, `databases/version${version}.sqlite`)),
    );
    const app = await launch({ ...createStorage(), database });
    const [{ id }] = app.getState().library.listings;
    expect(await app.dispatch(openProject(id))).toMatchObject({
      project: { name: 'Águas', analysisState: 'done', ...PRACTICE },
      detected: { keyRoot: 7, keyMode: 'major' },
      corrected: CORRECTED,
      audioIndex: { format: 'wav', durationMs: 5000 },
    });

    const fresh = createMemoryDatabase();
    await migrate(fresh);
    expect(await database.query(SCHEMA_QUERY)).toEqual(
      await fresh.query(SCHEMA_QUERY),
    );
  },
);

test('a migration that fails changes nothing, and those before it stay', async () => {
  const database = createMemoryDatabase();
  const first = ['CREATE TABLE first (a)'];
  await expect(
    migrate(database, [first, ['CREATE TABLE second (a)', 'NOT SQL']]),
  ).rejects.toThrow('syntax error');
  expect(await schemaVersionOf(database)).toBe(1);
  expect(await database.query(SCHEMA_QUERY)).toEqual([{ sql: first[0] }]);

  await migrate(database, [first, ['CREATE TABLE second (a)']]);
  expect(await schemaVersionOf(database)).toBe(2);
});

test('a newer database is refused, with nothing wiped or swept', async () => {
  const storage = createStorage();
  const id = await (await launch(storage)).importFile('Song.wav');
  await storage.files.write('audio/unknown', 0, wavOf(1));
  await storage.database.batch([
    { sql: `PRAGMA user_version = ${MIGRATIONS.length + 1}` },
  ]);

  await expect(launch(storage)).rejects.toThrow('newer version');
  expect(storedPaths(storage)).toHaveLength(2);
  expect(await storage.database.query('SELECT id FROM projects')).toEqual([
    { id },
  ]);
});

test('a database that will not open is refused, with nothing swept', async () => {
  const storage = {
    database: createMemoryDatabase(new Uint8Array(4096).fill(7)),
    files: createMemoryFiles({ 'audio/song': wavOf(1), [TAKE]: wavOf(1) }),
  };
  await expect(launch(storage)).rejects.toThrow('not a database');
  expect(storedPaths(storage)).toEqual(['audio/song', TAKE]);
});

test('audio that outlived its database becomes projects again', async () => {
  const files = createMemoryFiles({ 'audio/a': wavOf(1), 'audio/b': wavOf(2) });
  const app = await launch({ ...createStorage(), files });
  expect(app.names()).toEqual(['Recovered audio (2)', 'Recovered audio']);
  expect(app.status(await app.analyze('b'))).toBe('done');
});

test('a take left by a kill comes back Pending, named and sorted by when it began', async () => {
  const storage = createStorage();
  await (await launch(storage)).importFile('Later.wav');
  await storage.files.write(TAKE, 0, wavOf(2));

  const app = await launch(storage);
  expect(app.names()).toEqual(['Later', 'Recording 7 Jan 2025 19:30']);
  expect(app.project('left-behind')).toMatchObject({
    sourceType: 'recording',
    analysisState: 'pending',
    durationMs: 2000,
  });
});

test('on a full disk the library opens, a song can be deleted, and a waiting take is kept', async () => {
  const storage = createStorage();
  const id = await (await launch(storage)).importFile('Song.wav');
  await storage.database.batch([
    { sql: "UPDATE projects SET analysisState = 'analyzing'" },
  ]);
  await storage.files.write(TAKE, 0, wavOf(2));

  const app = await launch(
    storage,
    createFailingDisk(storage, { kind: 'full', atWrite: 0 }),
  );
  expect(app.failure()).toBe('Not enough storage');
  expect(app.status(id)).toBe('pending');
  await app.dispatch(deleteProject(app.project(id)));
  expect((await launch(storage)).names()).toEqual([
    'Recording 7 Jan 2025 19:30',
  ]);
});
