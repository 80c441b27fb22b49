/** The product's twelve acceptance checks, by touch and through the real services. */
import { mkdirSync, truncateSync, writeFileSync } from 'node:fs';
import {
  WAV_HEADER_BYTES,
  wavHeader,
} from '../../src/audio/containers/wavHeader';
import { pan, strum, toMp3, toWav } from '../synth';
import { importSong, pickFile } from './support/app';
import { songRow, storedFiles } from './support/library';
import { listenTo } from './support/listen';
import { PlayerPage } from './support/player';
import {
  openSheet,
  openSong,
  restartAndReopen,
  SONG_NAME,
} from './support/sheets';
import { expect, test } from './support/test';

test('acceptance 1: a fresh install shows the empty state and no songs', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('No songs yet')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([
    'About',
    'Import',
    'Record',
  ]);
});

test('acceptance 2: a 3-minute MP3 is analysed offline', async ({
  context,
  page,
  touch,
}) => {
  const song = strum('G C D Em', { bpm: 96, repeat: 18, sampleRate: 44_100 });
  const bytes = await toMp3(pan(song, 1, 0.8));
  await page.goto('/', { waitUntil: 'networkidle' });
  await context.setOffline(true);
  await importSong(page, { name: `${SONG_NAME}.mp3`, bytes });

  const player = new PlayerPage(page, touch);
  await expect(player.keyAndTempo).toHaveText('G major · ≈ 96 BPM');
  await expect(player.slider).toHaveAttribute('aria-valuemax', '180');
  const chords = (await player.blocks())
    .filter(block => !block.isHeld)
    .map(block => block.spoken);
  expect(chords.join(', ')).toMatch(
    /^(G major, C major, D major, E minor, ){3}/,
  );

  await player.play();
  await expect(player.chord).toHaveText('C');
  await player.seekTo(165);
  await expect(player.chord).toHaveText('D');
  await player.pause();

  // Only the page itself comes from localhost.
  await context.setOffline(false);
  await restartAndReopen(page);
  await expect(player.keyAndTempo).toHaveText('G major · ≈ 96 BPM');
});

test('acceptance 3: a WAV of 2 h 05 min is refused and leaves nothing', async ({
  page,
}, testInfo) => {
  const sampleRate = 8000;
  const dataBytes = 125 * 60 * sampleRate * 2;
  const path = testInfo.outputPath('Long.wav');
  mkdirSync(testInfo.outputDir, { recursive: true });
  writeFileSync(
    path,
    wavHeader({ encoding: 's16le', channels: 1, sampleRate }, dataBytes),
  );
  truncateSync(path, WAV_HEADER_BYTES + dataBytes);

  await page.goto('/');
  await pickFile(page, path);
  await expect(
    page.getByText('Recordings up to 2 hours are supported.'),
  ).toBeVisible();
  expect(await storedFiles(page, 'audio')).toEqual([]);
  await page.reload();
  await expect(page.getByText('No songs yet')).toBeVisible();
});

test('acceptance 4: a denied microphone is explained, and Import still works', async ({
  context,
  page,
  touch,
}) => {
  // Granting nothing denies the rest.
  await context.grantPermissions([]);
  await page.goto('/');
  await page.getByRole('button', { name: 'Record' }).tap();
  await expect(
    page.getByRole('heading', { name: 'Microphone access is off' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();

  await importSong(page, { name: 'Song.wav', bytes: toWav(strum('G C')) });
  await expect(new PlayerPage(page, touch).chord).toHaveText('G');
});

test('acceptance 5: a tap on the block at 1:20 jumps to its start', async ({
  page,
  touch,
}) => {
  const player = await openSong(
    page,
    touch,
    strum('G C G D G C G D G C Am G', { beatsPerChord: 16 }),
  );
  await player.play();
  await player.tapAt(82);

  await expect(player.chord).toHaveText('Am');
  // The finger came down mid-block, at 1:24.
  const position = await player.positionSeconds();
  expect(position).toBeGreaterThanOrEqual(79);
  expect(position).toBeLessThan(83);
  await expect(player.button('Pause')).toBeVisible();
});

test('acceptance 6: a drag turns Follow off, and the view stays put', async ({
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('G C D Em', { repeat: 18 }));
  await player.play();
  await player.seekTo(60);
  await expect(player.follow).toBeChecked();
  await expect
    .poll(async () => (await player.blocks())[0].startSeconds)
    .toBeGreaterThan(30);

  await player.dragTimeline(100);
  await expect(player.follow).not.toBeChecked();
  const dragged = await player.blocks();
  await player.seekTo(127);
  await expect.poll(() => player.positionSeconds()).toBeGreaterThan(128);
  expect(await player.blocks()).toEqual(dragged);
});

test('acceptance 7: shapes open only while paused', async ({ page, touch }) => {
  const player = await openSong(page, touch, strum('G C D Em', { repeat: 4 }));
  await player.holdChord('G');
  const shapes = openSheet(page).getByRole('img');
  await expect(shapes.nth(0)).toHaveAccessibleName(/^G major\. Open\./);
  await expect(shapes.nth(1)).toHaveAccessibleName(
    /^G major\. Barre at fret 3\./,
  );
  await player.closeSheet();

  await player.play();
  await player.holdChord('G', 1);
  await expect(page.getByText('Pause to see shapes')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('acceptance 8: a capo relabels chords and leaves the audio alone', async ({
  page,
  touch,
}) => {
  const song = strum('F F F F F F F F Bb C Dm F', { sampleRate: 44_100 });
  const ear = await listenTo(page);
  const player = await openSong(page, touch, song);
  await expect(player.keyAndTempo).toContainText('F major');
  await player.play();
  await ear.hear(0.5);

  await player.setCapo(1);
  await expect(player.chord).toHaveText('E');
  await expect(player.soundsAs).toHaveText('sounds as F');
  await expect(player.keyAndTempo).toContainText('E major');

  // Sample for sample across the change, so neither pitch nor position moved.
  const { samples } = await ear.hear((await player.positionSeconds()) + 2);
  expect(worstDifference(samples, song.channels[0])).toBeLessThan(0.001);
});

test('acceptance 9: transposing renames chords and keeps numerals', async ({
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('C F G C', { repeat: 2 }));
  await expect(player.chord).toHaveText('C');
  await expect(player.numeral).toHaveText('I');

  await player.setTranspose(2);
  await expect(player.keyAndTempo).toContainText('D major');
  await expect(page.getByText('Recording is in C')).toBeVisible();
  for (const [name, numeral] of Object.entries({ G: 'IV', A: 'V', D: 'I' })) {
    await player.tapChord(name);
    await expect(player.chord).toHaveText(name);
    await expect(player.numeral).toHaveText(numeral);
  }
});

test('acceptance 10: F, B♭, C and Dm get a capo with open shapes', async ({
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('F Bb C Dm', { repeat: 2 }));
  await expect(player.capoBanner).toContainText('capo 5');
  await expect(player.capoBanner).toContainText('C F G Am');

  await player.button('Apply').tap();
  await expect(page.getByRole('status', { name: 'Capo 5' })).toBeVisible();
  await expect(player.chord).toHaveText('C');
  await expect(player.capoBanner).toBeHidden();
});

test('acceptance 11: a project reopens where it was, with no new analysis', async ({
  context,
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('G C D Em', { repeat: 4 }));
  await player.seekTo(21);
  await expect(player.chord).toHaveText('D');
  // The position is saved within a second of a change.
  await page.waitForTimeout(1500);

  // Without the model, a second analysis could only fail.
  await context.route(/\.onnx$/, route => route.fulfill({ body: '' }));
  await restartAndReopen(page);
  await expect(player.chord).toHaveText('D');
  expect(await player.positionSeconds()).toBe(21);
  await expect(player.button('Play')).toBeVisible();
});

test('acceptance 12: a swipe and a confirmation delete the project and its audio', async ({
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('G C'));
  await player.button('Back').tap();
  expect(await storedFiles(page, 'audio')).toHaveLength(1);
  await importSong(page, { name: 'Kept.wav', bytes: toWav(strum('D A')) });
  await player.button('Back').tap();

  await touch.drag(songRow(page, SONG_NAME), { x: -150 });
  await player.button('Delete').tap();
  await openSheet(page).getByRole('button', { name: 'Delete' }).tap();
  await expect(songRow(page, SONG_NAME)).toHaveCount(0);
  await expect(songRow(page, 'Kept')).toBeVisible();
  await expect.poll(() => storedFiles(page, 'audio')).toHaveLength(1);

  await page.getByRole('textbox', { name: 'Search songs' }).fill(SONG_NAME);
  await expect(songRow(page, 'Kept')).toHaveCount(0);
  await expect(songRow(page, SONG_NAME)).toHaveCount(0);
});

/** After the fade-in, at the best alignment within its length. */
function worstDifference(heard: Float32Array, source: Float32Array): number {
  const fadeFrames = 1000;
  let least = Infinity;
  for (let lag = 0; lag < fadeFrames; lag++) {
    let worst = 0;
    for (
      let frame = fadeFrames;
      frame < heard.length && worst < least;
      frame++
    ) {
      worst = Math.max(worst, Math.abs(heard[frame] - source[frame + lag]));
    }
    least = Math.min(least, worst);
  }
  return least;
}
