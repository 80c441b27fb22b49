import { chart, written } from '../../../test/notation';
import { createTestMediaSession } from '../../../test/standIns/mediaSession';
import {
  createTestOutput,
  type TestOutput,
} from '../../../test/standIns/output';
import {
  createStorage,
  launch,
  type Storage,
  type TestApp,
} from '../../library/__tests__/testApp';
import { openProject, type OpenedProject } from '../../library/openProject';
import { changePrefs } from '../../prefs/prefsSlice';
import {
  askForShapes,
  correctChart,
  dragLoop,
  dropLoop,
  restoreDetected,
  tapBlock,
  toggleLoop,
  undoCorrection,
} from '../actions';
import { openDeck, type Deck } from '../deck';
import { practiceChanged } from '../playerSlice';
import { selectChart } from '../selectors';
import { launchWithSong } from './launchWithSong';

const SONG = 'G G7 C:6 N';

let storage: Storage;
let app: TestApp;
let id: string;
let deck: Deck;
let output: TestOutput;
let mediaSession: ReturnType<typeof createTestMediaSession>;
let wakeLocks: number;

beforeEach(async () => {
  storage = createStorage();
  output = createTestOutput(ms => jest.advanceTimersByTime(ms));
  mediaSession = createTestMediaSession();
  wakeLocks = 0;
  const keepAwake = { acquire: () => wakeLocks++, release: () => wakeLocks-- };
  ({ app, id } = await launchWithSong(
    chart(SONG),
    { output, mediaSession, keepAwake },
    storage,
  ));
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  deck = openDeck(
    app.services,
    app,
    await app.dispatch(openProject(id)),
    () => {},
  );
});

afterEach(() => jest.useRealTimers());

/** What a restart would find. */
async function saved(): Promise<OpenedProject> {
  await output.advance(0);
  return (await launch(storage)).dispatch(openProject(id));
}

async function savedPositionMs(): Promise<number> {
  return (await saved()).project.lastPositionMs;
}

describe('saving', () => {
  test('waits until changes have stopped for a second', async () => {
    app.dispatch(practiceChanged({ capo: 1 }));
    await output.advance(900);
    app.dispatch(practiceChanged({ transpose: -2 }));
    await output.advance(900);
    expect((await saved()).project).toMatchObject({ capo: 0, transpose: 0 });
    await output.advance(100);
    expect((await saved()).project).toMatchObject({ capo: 1, transpose: -2 });
  });

  test('is never 5 s behind during playback, even while settings keep changing', async () => {
    deck.play();
    for (let step = 1; step <= 22; step++) {
      app.dispatch(practiceChanged({ capo: step % 2 }));
      await output.advance(500);
      expect(step * 500 - (await savedPositionMs())).toBeLessThan(5000);
    }
  });

  test.each<[string, () => void]>([
    ['pause', () => deck.pause()],
    ['backgrounding', () => deck.setForeground(false)],
    ['leaving', () => deck.close()],
  ])('happens at once on %s', async (_event, act) => {
    deck.play();
    await output.advance(700);
    act();
    expect(await savedPositionMs()).toBe(700);
  });

  test('happens on a seek, and the song reopens there, paused', async () => {
    deck.play();
    deck.seek(4321);
    const restarted = await launch(storage);
    const reopened = openDeck(
      restarted.services,
      restarted,
      await saved(),
      () => {},
    );
    expect(reopened.positionMs()).toBe(4321);
    expect(restarted.getState().player.status).toBe('paused');
  });
});

describe('the wake lock', () => {
  test.each<[string, () => unknown]>([
    ['on pause', () => deck.pause()],
    ['for a call', () => mediaSession.emit('interrupted')],
    ['at the end of the audio', () => output.advance(13_000)],
    ['on leaving', () => deck.close()],
  ])('is held while playing and released %s', async (_event, act) => {
    expect(wakeLocks).toBe(0);
    deck.play();
    expect(wakeLocks).toBe(1);
    await act();
    expect(wakeLocks).toBe(0);
  });

  test('is released in the background, where the sound goes on', async () => {
    deck.play();
    deck.setForeground(false);
    await output.advance(1000);
    expect([wakeLocks, deck.positionMs()]).toEqual([0, 1000]);
    mediaSession.emit('pause');
    mediaSession.emit('play');
    expect(wakeLocks).toBe(0);
    deck.setForeground(true);
    expect(wakeLocks).toBe(1);
  });
});

test('Play at the end starts again', async () => {
  deck.seek(12_000);
  deck.play();
  await output.advance(300);
  expect(deck.positionMs()).toBe(300);
});

describe('a tap', () => {
  test("seeks to the block's true start, and does nothing past the end", () => {
    app.dispatch(tapBlock(deck, 9000));
    expect(deck.positionMs()).toBe(4000);
    app.dispatch(tapBlock(deck, 15_000));
    expect(deck.positionMs()).toBe(4000);
  });

  test('takes blocks as Simple chords shows them', () => {
    deck.seek(5000);
    app.dispatch(changePrefs({ simpleChords: true }));
    app.dispatch(tapBlock(deck, 3000));
    expect(deck.positionMs()).toBe(0);
  });
});

describe('a long press', () => {
  test('opens the shapes while paused, without seeking', () => {
    app.dispatch(askForShapes(5000));
    expect(app.getState().player.sheet).toEqual({ name: 'chord', atMs: 5000 });
    expect(deck.positionMs()).toBe(0);
  });

  test('only hints while playing', () => {
    deck.play();
    app.dispatch(askForShapes(5000));
    expect(app.getState().player).toMatchObject({
      sheet: null,
      pauseHintShown: true,
    });
  });

  test('opens nothing on no-chord', () => {
    app.dispatch(askForShapes(11_000));
    expect(app.getState().player).toMatchObject({
      sheet: null,
      pauseHintShown: false,
    });
  });
});

test('playback takes a picked loop at once, and a dragged end on release', () => {
  app.dispatch(toggleLoop());
  app.dispatch(tapBlock(deck, 5000));
  expect(deck.positionMs()).toBe(0);
  app.dispatch(tapBlock(deck, 3000));
  expect(deck.positionMs()).toBe(2000);

  app.dispatch(dragLoop('startMs', 4100));
  expect(deck.positionMs()).toBe(2000);
  app.dispatch(dropLoop());
  expect(app.getState().player.practice.loop).toEqual({
    startMs: 4000,
    endMs: 10_000,
  });
  expect(deck.positionMs()).toBe(4000);
});

describe('corrections', () => {
  const shown = (): string => written(selectChart(app.getState()));

  test('are saved, and undone one at a time', async () => {
    app.dispatch(correctChart(chart('Em G7 C:6 N')));
    app.dispatch(correctChart(chart('Em D C:6 N')));
    app.dispatch(undoCorrection());
    expect(written((await saved()).corrected!)).toBe('Em G7 C:6 N');
    app.dispatch(undoCorrection());
    expect(shown()).toBe(SONG);
    expect((await saved()).corrected).toBeNull();
  });

  test("are restored without losing a part's name, and that can be undone too", () => {
    const corrected = chart('Em:12');
    corrected.parts[0].name = 'Opener';
    app.dispatch(correctChart(corrected));
    app.dispatch(restoreDetected());
    expect([shown(), selectChart(app.getState()).parts[0].name]).toEqual([
      SONG,
      'Opener',
    ]);
    app.dispatch(undoCorrection());
    expect(shown()).toBe('Em:12');
  });
});
