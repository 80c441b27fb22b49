import { createFixedModel } from '../../../test/standIns/model';
import type { ModelRunner } from '../../services/model';
import type { BackgroundWork } from '../../services/system';
import { deleteProject } from '../deleteProject';
import { analysisDequeued, analysisQueued } from '../librarySlice';
import { openProject } from '../openProject';
import { createStorage, launch, storedPaths, wavOf } from './testApp';

/** Long enough for several model windows. */
const LONG_SONG = wavOf(260);

type WatchedModel = ModelRunner & { runs: number; stalled: Promise<void> };

/** The fixed model, except that the run with this number never answers. */
function createWatchedModel(stallingRun?: number): WatchedModel {
  const fixed = createFixedModel();
  let announceStall: () => void;
  const model: WatchedModel = {
    runs: 0,
    stalled: new Promise(resolve => (announceStall = resolve)),
    run: inputs =>
      ++model.runs === stallingRun
        ? new Promise(() => announceStall())
        : fixed.run(inputs),
  };
  return model;
}

test('import and analysis run as background work, and save the key and tempo', async () => {
  const storage = createStorage();
  const model = createWatchedModel();
  const runsSeen: number[] = [];
  const background: BackgroundWork = {
    run(work) {
      runsSeen.push(model.runs);
      return work().finally(() => runsSeen.push(model.runs));
    },
  };
  const app = await launch(storage, { model, background });
  const id = await app.importFile('Song.wav');
  expect(runsSeen.splice(0)).toEqual([0, 0]);
  await app.analyze(id);

  expect(runsSeen).toEqual([0, 1]);
  expect(app.project(id)).toMatchObject({
    analysisState: 'done',
    keyRoot: 7,
    keyMode: 'major',
  });
  expect((await launch(storage)).project(id)).toEqual(app.project(id));
});

test('one job runs at a time, and Cancel leaves Pending and starts the next', async () => {
  const storage = createStorage();
  const model = createWatchedModel(1);
  const app = await launch(storage, { model });
  const ids = [await app.importFile('A.wav'), await app.importFile('B.wav')];
  ids.forEach(id => app.dispatch(analysisQueued(id)));
  await model.stalled;
  expect(ids.map(app.status)).toEqual(['analyzing', 'waiting']);
  expect(app.project(ids[1]).analysisState).toBe('pending');

  app.dispatch(analysisDequeued(ids[0]));
  expect(ids.map(app.status)).toEqual(['pending', 'analyzing']);
  await app.analyze(ids[1]);
  expect(
    await storage.database.query(
      'SELECT analysisState FROM projects ORDER BY name',
    ),
  ).toEqual([{ analysisState: 'pending' }, { analysisState: 'done' }]);
  expect(storedPaths(storage)).toHaveLength(2);
});

test('a project queued again straight after Cancel is analysed', async () => {
  const model = createWatchedModel(1);
  const app = await launch(createStorage(), { model });
  const id = await app.importFile('Song.wav');
  app.dispatch(analysisQueued(id));
  await model.stalled;
  app.dispatch(analysisDequeued(id));
  expect(app.status(await app.analyze(id))).toBe('done');
});

test('after a kill the project is Pending, and resumes to the same chart with less work', async () => {
  const storage = createStorage();
  const [stalling, resuming, fresh] = [4, undefined, undefined].map(
    createWatchedModel,
  );
  const killed = await launch(storage, { model: stalling });
  const id = await killed.importFile('Jam.wav', LONG_SONG);
  killed.dispatch(analysisQueued(id));
  await stalling.stalled;
  expect(killed.getState().library.progress.percent).toBeGreaterThan(0);

  const app = await launch(storage, { model: resuming });
  expect(app.project(id).analysisState).toBe('pending');
  const resumed = await app.dispatch(openProject(await app.analyze(id)));

  const other = await launch(createStorage(), { model: fresh });
  const whole = await other.dispatch(
    openProject(
      await other.analyze(await other.importFile('Jam.wav', LONG_SONG)),
    ),
  );
  expect(resumed.detected).toEqual(whole.detected);
  expect(resuming.runs).toBeLessThan(fresh.runs);
  expect(storedPaths(storage)).toEqual([`audio/${id}`]);
});

test('a failure keeps the audio and its reason, and Retry clears it', async () => {
  const storage = createStorage();
  const broken = await launch(storage, {
    model: { run: () => Promise.reject(new Error('Out of memory')) },
  });
  const id = await broken.analyze(await broken.importFile('Song.wav'));

  const app = await launch(storage);
  expect(app.project(id)).toMatchObject({
    analysisState: 'failed',
    failureReason: 'The analysis stopped unexpectedly: Out of memory',
  });
  await app.analyze(id);
  expect(app.project(id)).toMatchObject({
    analysisState: 'done',
    failureReason: null,
  });
});

test('deleting cancels the job and leaves no file', async () => {
  const storage = createStorage();
  const model = createWatchedModel(4);
  const app = await launch(storage, { model });
  const id = await app.importFile('Jam.wav', LONG_SONG);
  app.dispatch(analysisQueued(id));
  await model.stalled;
  expect(storedPaths(storage)).toContain(`checkpoints/${id}`);

  await app.dispatch(deleteProject(app.project(id)));
  const next = await app.analyze(await app.importFile('Next.wav'));
  expect(app.names()).toEqual(['Next']);
  expect(app.failure()).toBeUndefined();
  expect(storedPaths(storage)).toEqual([`audio/${next}`]);
});
