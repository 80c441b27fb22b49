import {
  createTestMicrophone,
  createTestRecorder,
} from '../../../test/standIns/recorder';
import {
  createStorage,
  launch,
  storedPaths,
} from '../../library/__tests__/testApp';
import type { Project } from '../../library/types';
import { StorageFullError } from '../../services/errors';
import { createTake } from '../createTake';
import { levelOf } from '../level';
import type { TakeState } from '../takeState';

const DEFAULT_NAME = expect.stringMatching(
  /^Recording \d+ \w+ \d{4} \d\d:\d\d$/,
);

async function openRecord(answer?: 'denied') {
  const storage = createStorage();
  const microphone = createTestMicrophone(answer);
  const recorder = createTestRecorder(storage.files);
  const app = await launch(storage, { microphone, recorder });
  const listener = { onState: jest.fn(), onMeter: jest.fn() };
  const take = createTake(app.services, app.dispatch, listener);
  await take.ask();
  return {
    take,
    storage,
    microphone,
    recorder,
    onMeter: listener.onMeter,
    state: (): TakeState => listener.onState.mock.lastCall[0],
    projects: (): Project[] => Object.values(app.getState().library.projects),
  };
}

async function recordFor(ms: number): ReturnType<typeof openRecord> {
  const record = await openRecord();
  await record.take.start();
  await record.recorder.hear(ms);
  return record;
}

test('the meter is live before Start, in the foreground only, and writes nothing', async () => {
  const { take, recorder, onMeter, storage } = await openRecord();
  await recorder.hear(1000);
  expect(onMeter).toHaveBeenLastCalledWith(expect.closeTo(2 / 3), 0);
  await take.setForeground(false);
  expect(recorder.listener()).toBeNull();
  await take.setForeground(true);
  expect(recorder.listener()).not.toBeNull();
  await take.close();
  expect(recorder.listener()).toBeNull();
  expect(storedPaths(storage)).toEqual([]);
});

test.each([
  [0, 0],
  [0.001, 0],
  [-0.0316, 0.5],
  [1, 1],
  [1.5, 1],
])('a peak of %f is level %f', (peak, level) => {
  expect(levelOf(Float32Array.of(peak))).toBeCloseTo(level);
});

test('a denied microphone stays off until it is allowed', async () => {
  const { take, microphone, recorder, state } = await openRecord('denied');
  await take.start();
  expect([state().phase, recorder.listener()]).toEqual(['denied', null]);
  microphone.answer = 'granted';
  await take.ask();
  expect(state().phase).toBe('ready');
});

test('a named take becomes one Pending project without its pauses, however often it is tapped', async () => {
  const { take, recorder, state, projects } = await openRecord();
  await Promise.all([take.start(), take.start()]);
  await recorder.hear(2000);
  await take.pause();
  await recorder.hear(9000);
  await take.resume();
  await recorder.hear(1000);
  await Promise.all([
    take.stop(),
    take.stop(),
    take.keep('Jam'),
    take.keep('Jam'),
    take.close(),
  ]);
  expect(projects()).toMatchObject([
    {
      name: 'Jam',
      durationMs: 3000,
      sourceType: 'recording',
      analysisState: 'pending',
    },
  ]);
  expect(state()).toEqual({ phase: 'kept', projectId: projects()[0].id });
  expect(recorder.listener()).toBeNull();
});

test('it stops by itself at two hours, and keeps exactly that', async () => {
  const { take, recorder, state, projects } = await recordFor(7_199_900);
  expect(state().phase).toBe('recording');
  await recorder.hear(350);
  expect(state()).toMatchObject({
    phase: 'naming',
    notice: 'Recording stops at 2 hours',
  });
  await take.keep();
  expect(projects()).toMatchObject([{ durationMs: 7_200_000 }]);
});

describe('a take survives', () => {
  test('a kill', async () => {
    const { storage } = await recordFor(4000);
    const { projects } = (await launch(storage)).getState().library;
    expect(Object.values(projects)).toMatchObject([
      { name: DEFAULT_NAME, durationMs: 4000, analysisState: 'pending' },
    ]);
  });

  test('a locked screen', async () => {
    const { take, recorder, onMeter } = await recordFor(1000);
    await take.setForeground(false);
    await recorder.hear(1000);
    expect(onMeter).toHaveBeenLastCalledWith(expect.any(Number), 2000);
  });

  test('a call, and Resume while the call still holds the microphone', async () => {
    const { take, recorder, state } = await openRecord();
    const start = jest.spyOn(recorder, 'start');
    await take.start();
    jest
      .spyOn(await start.mock.results[0].value, 'resume')
      .mockRejectedValueOnce(new Error('In a call'));
    recorder.listener()!.onPauseRequest();
    await take.resume();
    expect(state()).toMatchObject({ phase: 'paused', notice: 'In a call' });
    recorder.listener()!.onResumeRequest();
    await recorder.hear(0);
    expect(state().phase).toBe('recording');
  });

  test('a name prompt dismissed empty', async () => {
    const { take, projects } = await recordFor(1000);
    await take.stop();
    await take.keep('');
    expect(projects()).toMatchObject([{ name: DEFAULT_NAME }]);
  });

  test('the screen closing', async () => {
    const { take, recorder, projects } = await recordFor(1000);
    await take.close();
    expect(projects()).toMatchObject([
      { name: DEFAULT_NAME, durationMs: 1000 },
    ]);
    expect(recorder.listener()).toBeNull();
  });

  test('low storage, by stopping before a write fails', async () => {
    const { take, recorder, storage, state, projects } = await recordFor(1000);
    jest.spyOn(storage.files, 'freeBytes').mockResolvedValue(10_000_000);
    await recorder.hear(1000);
    expect(state()).toMatchObject({
      phase: 'naming',
      notice: 'Not enough storage',
    });
    await take.keep();
    expect(projects()).toMatchObject([{ durationMs: 2000 }]);
  });

  test('a failed write', async () => {
    const { take, recorder, storage, state, projects } = await recordFor(1000);
    jest
      .spyOn(storage.files, 'write')
      .mockRejectedValueOnce(new StorageFullError());
    await recorder.hear(1000);
    expect(state()).toMatchObject({
      phase: 'naming',
      notice: 'Not enough storage',
    });
    await take.keep();
    expect(projects()).toMatchObject([{ durationMs: 1000 }]);
  });

  test('a failed save, with its typed name', async () => {
    const { take, storage, state, projects } = await recordFor(1000);
    jest
      .spyOn(storage.database, 'batch')
      .mockRejectedValueOnce(new StorageFullError());
    await take.stop();
    await take.keep('Jam');
    expect(state()).toMatchObject({
      phase: 'unsaved',
      notice: 'Not enough storage',
    });
    await take.keep();
    expect(projects()).toMatchObject([{ name: 'Jam', durationMs: 1000 }]);
  });
});

test('Start on a full disk says so and leaves no file', async () => {
  const { take, storage, state } = await openRecord();
  jest.spyOn(storage.files, 'freeBytes').mockResolvedValue(0);
  await take.start();
  expect(state()).toEqual({ phase: 'ready', notice: 'Not enough storage' });
  expect(storedPaths(storage)).toEqual([]);
});

test('an empty take leaves nothing, and the meter comes back', async () => {
  const { take, recorder, storage, state, projects } = await recordFor(0);
  await take.stop();
  await take.keep('Jam');
  expect(state()).toEqual({ phase: 'ready', notice: 'Nothing was recorded' });
  expect([projects(), storedPaths(storage)]).toEqual([[], []]);
  expect(recorder.listener()).not.toBeNull();
});
