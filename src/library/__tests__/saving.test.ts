import { StorageFullError } from '../../services/errors';
import { deleteProject } from '../deleteProject';
import { openProject, prepareProject } from '../openProject';
import { saveCorrections, savePractice } from '../saving';
import { detailsOf } from '../ui/rowText';
import { CORRECTED, PRACTICE } from './savedSong';
import {
  createStorage,
  launch,
  storedPaths,
  type Storage,
  type TestApp,
} from './testApp';

let storage: Storage;
let app: TestApp;
let id: string;

beforeEach(async () => {
  storage = createStorage();
  app = await launch(storage);
  id = await app.analyze(await app.importFile('Song.wav'));
});

test('practice settings survive a restart, with the position in whole milliseconds', async () => {
  await app.dispatch(savePractice(id, { ...PRACTICE, lastPositionMs: 1233.7 }));
  expect((await launch(storage)).project(id)).toMatchObject(PRACTICE);
});

test('a row shows the recorded key and when it was last opened', async () => {
  await app.dispatch(savePractice(id, PRACTICE));
  expect(detailsOf(app.project(id), new Date())).toBe(
    '0:05 · G major · Not opened yet',
  );
  await app.dispatch(openProject(id));
  const project = (await launch(storage)).project(id);
  expect(detailsOf(project, new Date(project.openedAt!))).toBe(
    '0:05 · G major · Opened today',
  );
});

test('opening reads no audio', async () => {
  const read = jest.spyOn(storage.files, 'read');
  const { audioIndex } = await (
    await launch(storage)
  ).dispatch(openProject(id));
  expect(audioIndex.durationMs).toBe(5000);
  expect(read).not.toHaveBeenCalled();
});

test('a song prepared under the finger is read once', async () => {
  app.dispatch(prepareProject(id));
  const query = jest.spyOn(storage.database, 'query');
  const { detected } = await app.dispatch(openProject(id));
  expect(detected.keyRoot).toBe(7);
  expect(query).not.toHaveBeenCalled();
});

test('what was prepared is dropped after a correction, and for another song', async () => {
  const other = await app.analyze(await app.importFile('Other.wav'));
  app.dispatch(prepareProject(id));
  await app.dispatch(saveCorrections(id, CORRECTED));
  expect((await app.dispatch(openProject(id))).corrected).toEqual(CORRECTED);

  app.dispatch(prepareProject(id));
  expect((await app.dispatch(openProject(other))).corrected).toBeNull();
});

test('a reading that failed under the finger is reported once, then tried anew', async () => {
  jest
    .spyOn(storage.database, 'query')
    .mockRejectedValueOnce(new Error('Busy'));
  app.dispatch(prepareProject(id));
  await expect(app.dispatch(openProject(id))).rejects.toThrow('Busy');
  expect((await app.dispatch(openProject(id))).detected.keyRoot).toBe(7);
});

test('corrections are kept beside the detected chart, which can be restored', async () => {
  const { detected } = await app.dispatch(openProject(id));
  await app.dispatch(saveCorrections(id, CORRECTED));
  expect(app.project(id)).toMatchObject({
    keyRoot: 4,
    keyMode: 'minor',
    tempoBpm: 96.5,
  });

  const restarted = await launch(storage);
  expect(await restarted.dispatch(openProject(id))).toMatchObject({
    detected,
    corrected: CORRECTED,
    project: { keyRoot: 4 },
  });
  await restarted.dispatch(saveCorrections(id, null));
  expect(await restarted.dispatch(openProject(id))).toMatchObject({
    detected,
    corrected: null,
    project: { keyRoot: 7 },
  });
});

test('a chart that breaks a rule is refused whole', async () => {
  await app.dispatch(saveCorrections(id, CORRECTED));
  await app.dispatch(
    saveCorrections(id, {
      ...CORRECTED,
      segments: [{ ...CORRECTED.segments[0], root: 12 }],
    }),
  );
  expect(app.failure()).toMatch(/CHECK/);
  expect(
    (await (await launch(storage)).dispatch(openProject(id))).corrected,
  ).toEqual(CORRECTED);
});

test('what a full disk refused is shown, and saved on the next opening', async () => {
  const batch = jest
    .spyOn(storage.database, 'batch')
    .mockRejectedValue(new StorageFullError());
  await app.dispatch(savePractice(id, PRACTICE));
  await app.dispatch(saveCorrections(id, CORRECTED));
  expect(app.failure()).toBe('Not enough storage');
  batch.mockRestore();

  const changed = { project: PRACTICE, corrected: CORRECTED };
  expect(await app.dispatch(openProject(id))).toMatchObject(changed);
  expect(await (await launch(storage)).dispatch(openProject(id))).toMatchObject(
    changed,
  );
});

test('a damaged chart is reported, and its project can still be deleted', async () => {
  await storage.database.batch([{ sql: "UPDATE charts SET parts = '[{'" }]);
  await expect(app.dispatch(openProject(id))).rejects.toThrow(
    'The saved data is damaged.',
  );
  await app.dispatch(deleteProject(app.project(id)));
  expect(app.names()).toEqual([]);
});

test('deleting removes the audio and every related row', async () => {
  await app.dispatch(saveCorrections(id, CORRECTED));
  await app.dispatch(deleteProject(app.project(id)));
  expect(storedPaths(storage)).toEqual([]);
  for (const table of ['projects', 'audioIndexes', 'charts', 'chordSegments']) {
    expect(await storage.database.query(`SELECT * FROM ${table}`)).toEqual([]);
  }
});
