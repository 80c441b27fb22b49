import type { Locator, Page } from '@playwright/test';
import { strum } from '../synth';
import {
  openSheet,
  openSong,
  openTab,
  restartAndReopen,
} from './support/sheets';
import { expect, test } from './support/test';

/** Each diagram's chord and position, as in "G major. Open". */
function diagrams(page: Page): Promise<string[]> {
  return openSheet(page)
    .getByRole('img')
    .evaluateAll(images =>
      images.map(image => image.ariaLabel!.split('. From')[0]),
    );
}

/** Which half of a diagram holds clearly more ink, as seen on the screen. */
async function inkierHalf(diagram: Locator): Promise<string> {
  const png = [...(await diagram.screenshot())];
  const [left, right] = await diagram.page().evaluate(async bytes => {
    const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    return [0, width / 2].map(x =>
      context
        .getImageData(x, 0, width / 2, height)
        .data.reduce((ink, value) => ink + 255 - value, 0),
    );
  }, png);
  if (Math.abs(left - right) <= (left + right) / 10) {
    return 'neither';
  }
  return left > right ? 'left' : 'right';
}

test('a held chord shows its shapes and variations, counted from the capo', async ({
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('A D E A'));
  await player.setCapo(2);
  await player.holdChord('G');

  await expect(openSheet(page)).toContainText('sounds as A · capo 2');
  expect(await diagrams(page)).toEqual([
    'G major. Open',
    'G major. Barre at fret 3',
    'G major. Fret 5',
    'G major. Barre at fret 10',
  ]);

  await openTab(page, 'Variations');
  await expect(openSheet(page).getByRole('heading')).toHaveText(
    'G Gsus2 Gsus4 Gadd9 Gmaj7 G7'.split(' '),
  );
  await expect(openSheet(page).getByText('outside the key')).toHaveCount(1);
  const grips = await diagrams(page);
  expect(grips).toContain('G add 9. Open');
  expect(grips).toContain('G seventh. Barre at fret 3');
  // More diagrams than a browser has GPU contexts, and none takes the timeline's.
  expect(grips.length).toBeGreaterThan(16);
  await expect(openSheet(page).locator('canvas')).toHaveCount(0);

  await openTab(page, 'Correct');
  await player.button('Other chord').tap();
  await page.getByRole('radio', { name: 'diminished' }).tap();
  await player.button('Use G diminished').tap();
  await openTab(page, 'Variations');
  await expect(openSheet(page)).toContainText(
    'no variations for diminished chords',
  );

  await player.closeSheet();
  await expect(player.timeline).toBeVisible();
});

test('the chords of a song share a sheet, and mirror for a left-hander', async ({
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('D G Bm A D'));
  // Open D has all its fingers on the three highest strings.
  const openD = { name: /muted, muted, open, fret 2/ };
  const onCard = page.getByRole('img', openD).first();
  const onSheet = openSheet(page).getByRole('img', openD);
  await expect.poll(() => inkierHalf(onCard)).toBe('right');

  await player.openMenu('Chords in this song');
  await expect
    .poll(() => diagrams(page))
    .toEqual([
      'D major. Open',
      'G major. Open',
      'B minor. Barre at fret 2',
      'A major. Open',
    ]);
  await expect.poll(() => inkierHalf(onSheet)).toBe('right');
  await player.closeSheet();

  await player.openMenu('Left-handed');
  await player.closeSheet();
  await restartAndReopen(page);
  await expect.poll(() => inkierHalf(onCard)).toBe('left');
  await player.openMenu('Chords in this song');
  await expect.poll(() => inkierHalf(onSheet)).toBe('left');
});
