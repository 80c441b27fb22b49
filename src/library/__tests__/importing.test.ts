import { wavHeader } from '../../audio/containers/wavHeader';
import { importAudio, relinkAudio } from '../importing';
import { selectIsImporting } from '../librarySlice';
import { openProject } from '../openProject';
import { renameProject } from '../saving';
import { createStorage, launch, storedPaths, wavOf } from './testApp';

test('an import becomes a Pending project named after its file', async () => {
  const storage = createStorage();
  const id = await (
    await launch(storage)
  ).importFile('Harbour Lights.WAV', wavOf(3));

  const project = (await launch(storage)).project(id);
  expect(project).toMatchObject({
    name: 'Harbour Lights',
    sourceType: 'import',
    originalFormat: 'wav',
    durationMs: 3000,
    channels: 1,
    sampleRate: 22_050,
    analysisState: 'pending',
    openedAt: null,
  });
  expect(await storage.files.size(project.audioPath)).toBe(wavOf(3).length);
});

const SIX_CHANNELS = Buffer.concat([
  wavHeader({ encoding: 's16le', channels: 6, sampleRate: 8000 }, 96_000),
  new Uint8Array(96_000),
]);

test.each([
  ['an empty file', new Uint8Array(), "This file couldn't be read."],
  [
    'a text file',
    Buffer.from('Not music at all'),
    "This file couldn't be read.",
  ],
  ['six channels', SIX_CHANNELS, 'Mono and stereo recordings are supported.'],
])('%s is refused and leaves nothing', async (_, bytes, message) => {
  const storage = createStorage();
  const app = await launch(storage);
  expect(await app.importFile('Song.wav', bytes)).toBeNull();
  expect(app.failure()).toBe(message);
  expect(storedPaths(storage)).toEqual([]);
  expect((await launch(storage)).names()).toEqual([]);
});

test('a file that would not fit is refused before it is copied', async () => {
  const storage = createStorage();
  jest.spyOn(storage.files, 'freeBytes').mockResolvedValue(wavOf(5).length);
  const copyIn = jest.spyOn(storage.files, 'copyIn');
  const app = await launch(storage);
  await app.importFile('Song.wav');
  expect(app.failure()).toBe('Not enough storage');
  expect(copyIn).not.toHaveBeenCalled();
});

test('a cancelled picker shows nothing, and Import works again', async () => {
  const app = await launch();
  expect(await app.dispatch(importAudio())).toBeNull();
  expect(app.failure()).toBeUndefined();
  await app.importFile('Song.wav');
  expect(app.names()).toEqual(['Song']);
});

test('an import shows as busy, and a second tap meanwhile does nothing', async () => {
  const app = await launch();
  const taps = [app.importFile('Song.wav'), app.importFile('Song.wav')];
  await app.until(() => selectIsImporting(app.getState()));
  await Promise.all(taps);
  expect(app.names()).toEqual(['Song']);
  expect(selectIsImporting(app.getState())).toBe(false);
});

test.each([
  '🎸 Águas',
  `"Rock" 'n' roll'); DROP TABLE projects; --`,
  '100%',
  '../../up',
  'x'.repeat(300),
])('the name %j stays text and never reaches a path', async name => {
  const storage = createStorage();
  const id = await (await launch(storage)).importFile(`${name}.wav`);
  expect((await launch(storage)).names()).toEqual([name.slice(0, 100)]);
  expect(storedPaths(storage)).toEqual([`audio/${id}`]);
});

test('duplicates are numbered, and the newest is first whatever was opened last', async () => {
  const storage = createStorage();
  const app = await launch(storage);
  const oldest = await app.analyze(await app.importFile('Song.wav'));
  await app.importFile('song.mp3');
  await app.importFile('Song (2).wav');
  await app.dispatch(openProject(oldest));
  expect(app.names()).toEqual(['Song (3)', 'song (2)', 'Song']);
  expect((await launch(storage)).names()).toEqual(app.names());
});

test('a rename avoids other names but not its own, and search follows it', async () => {
  const storage = createStorage();
  const app = await launch(storage);
  const first = await app.importFile('Waltz.wav');
  const second = await app.importFile('Demo.wav');
  await app.dispatch(renameProject(first, 'WALTZ'));
  await app.dispatch(renameProject(second, ' waltz '));
  expect(app.names('demo')).toEqual([]);
  expect((await launch(storage)).names()).toEqual(['waltz (2)', 'WALTZ']);
});

test.each([
  ['aguas', ['Águas']],
  ['ÁGUAS', ['Águas']],
  [' gua ', ['Águas']],
  ['%', ['100% live']],
  ['_', ['take_2']],
  ['.*', []],
  ['soren’s', ["Søren's tune"]],
])('searching for %j finds %j', async (query, found) => {
  const app = await launch();
  for (const name of ['Águas', '100% live', 'take_2', "Søren's tune"]) {
    await app.importFile(`${name}.wav`, wavOf(1));
  }
  expect(app.names(query)).toEqual(found);
});

describe('after a restore without the audio', () => {
  test('the chords open, and only a file of the same length takes its place', async () => {
    const storage = createStorage();
    const before = await launch(storage);
    const id = await before.analyze(
      await before.importFile('Song.wav', wavOf(5)),
    );
    const { detected } = await before.dispatch(openProject(id));
    storage.files.contents.clear();

    const app = await launch(storage);
    expect(await app.dispatch(openProject(id))).toMatchObject({
      detected,
      audioMissing: true,
    });

    app.pick('Other.wav', wavOf(9));
    expect(await app.dispatch(relinkAudio(id))).toBe(false);
    expect(app.failure()).toBe(
      'This file lasts 0:09, but the chords belong to one that lasts 0:05.',
    );
    expect(storedPaths(storage)).toEqual([]);

    app.pick('Found.wav', wavOf(5));
    expect(await app.dispatch(relinkAudio(id))).toBe(true);
    expect(
      await (await launch(storage)).dispatch(openProject(id)),
    ).toMatchObject({
      project: { name: 'Song' },
      detected,
      audioMissing: false,
    });
  });

  test('a Pending project says so, and is analysed once the file is picked', async () => {
    const storage = createStorage();
    const app = await launch(storage);
    const id = await app.importFile('Song.wav');
    storage.files.contents.clear();

    await app.analyze(id);
    expect(app.project(id).failureReason).toBe('The audio file is missing.');
    await app.dispatch(relinkAudio(id));
    expect(app.status(await app.analyze(id))).toBe('done');
  });
});
