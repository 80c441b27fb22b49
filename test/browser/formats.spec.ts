import { buildSync } from 'esbuild';
import { PLAYABLE_FIXTURES } from '../fixtures/catalogue';
import { difference } from '../fixtures/compare';
import { loadFixture } from '../fixtures/load';
import { CHANGE_SECONDS, makeLongVbr, type LongVbr } from '../fixtures/longVbr';
import { importSong } from './support/app';
import { listenTo } from './support/listen';
import { toneNear } from './support/measure';
import { PlayerPage } from './support/player';
import { expect, test } from './support/test';

/** From the sweep that went in. Out of step with it, a decode would be near 0.4. */
function allowedRms(name: string): number {
  if (/alac|wav|aif/.test(name)) {
    return /8\.|law/.test(name) ? 0.005 : 0.0001;
  }
  return name.endsWith('mp3') ? 0.02 : 0.1;
}

function slicesScript(): { content: string } {
  const entryPoints = [require.resolve('./support/slicesInPage')];
  return {
    content: buildSync({ entryPoints, bundle: true, write: false })
      .outputFiles[0].text,
  };
}

/** Where in `source` the `excerpt` fits best, in frames. */
function locate(excerpt: Float32Array, source: Float32Array): number {
  let best = { frame: 0, rms: Infinity };
  for (let frame = 0; frame + excerpt.length <= source.length; frame++) {
    const { rms } = difference([source], [excerpt], frame);
    best = rms < best.rms ? { frame, rms } : best;
  }
  return best.frame;
}

test('joined slices of every kind of file equal a whole decode', async ({
  page,
}) => {
  await page.addScriptTag(slicesScript());
  for (const fixture of PLAYABLE_FIXTURES) {
    const { name } = fixture;
    const found = await page.evaluate(args => window.compareSlices(...args), [
      fixture,
      loadFixture(name),
    ] as const);
    // Chromium and our AIFC conversion scale 16 bits one step apart.
    expect
      .soft(found.wholeDecodePeak, name)
      .toBeLessThanOrEqual(name.endsWith('aifc') ? 2 ** -15 : 0);
    expect.soft(found.resampledPeak, name).toBeLessThan(1e-6);
    expect.soft(found.signalRms, name).toBeLessThan(allowedRms(name));
  }
});

for (const [fixture, name] of [
  ['cbr-cover.mp3', 'SHOUTED.MP3'],
  ['mpeg25.mp3', 'wrong.wav'],
  ['fragments.m4a', 'wrong.mp3'],
  ['alac16.m4a', 'lossless.m4a'],
  ['f64.wav', 'no extension'],
  ['s16-192k.wav', 'studio.wav'],
  ['s24.aiff', 'export.aif'],
]) {
  test(`${fixture} imports and plays when it is called "${name}"`, async ({
    page,
  }) => {
    const ear = await listenTo(page);
    await page.goto('/');
    await importSong(page, { name, bytes: loadFixture(fixture) });
    await page.getByRole('button', { name: 'Play', exact: true }).tap();

    const { cents, amplitude } = toneNear(await ear.hear(0.05), 440);
    expect(Math.abs(cents)).toBeLessThan(20);
    expect(amplitude).toBeGreaterThan(0.2);
  });
}

test.describe('a 10-minute VBR MP3 that starts nearly silent', () => {
  let song: LongVbr;
  test.beforeAll(async () => {
    song = await makeLongVbr();
  });

  for (const kind of ['withXing', 'withoutXing'] as const) {
    test(`${kind}: 9:00 reads as in a whole decode`, async ({ page }) => {
      await page.addScriptTag(slicesScript());
      const peak = await page.evaluate(
        bytes => window.compareSeek(bytes, 540),
        song[kind],
      );
      expect(peak).toBe(0);
    });

    test(`${kind}: the sound after a tap at 9:00 matches the card within 50 ms`, async ({
      page,
      touch,
    }) => {
      const ear = await listenTo(page);
      const player = new PlayerPage(page, touch);
      await page.goto('/');
      await importSong(page, { name: 'Long.mp3', bytes: song[kind] });
      await player.seekTo(535);
      expect(await player.tapAt(CHANGE_SECONDS)).toBe(540);
      await expect(player.chord).toHaveText('C');
      await player.play();

      const { samples, sampleRate } = await ear.hear(0.02);
      const heardFrom = locate(
        samples,
        song.aroundChange.channels[0].subarray(0, 4 * sampleRate),
      );
      expect(Math.abs(heardFrom / sampleRate - 2)).toBeLessThanOrEqual(0.05);
    });
  }
});
