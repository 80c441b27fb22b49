import { join, strum, talk } from '../synth';
import {
  facesOfTempos,
  openSheet,
  openSong,
  restartOnceSaved,
} from './support/sheets';
import { expect, test } from './support/test';

test('the parts of a rehearsal are named and jumped between, each with its own key, advice and chart', async ({
  page,
  touch,
}) => {
  const rehearsal = join(
    strum('G C D G', { repeat: 5 }),
    talk(14),
    strum('F Bb C F', { bpm: 96, repeat: 4 }),
  );
  const player = await openSong(page, touch, rehearsal);
  await expect(player.keyAndTempo).toHaveText('G major · ≈ 120 BPM');
  await expect(player.capoBanner).toBeHidden();

  await player.openMenu('Parts');
  await expect(player.button(/^Rename Part/)).toHaveCount(2);
  expect(new Set(await facesOfTempos(page))).toEqual(
    new Set(['IBMPlexMono-Regular', 'Spectral-Regular']),
  );
  await player.button('Rename Part 2').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Slow one');
  await player.button('Save').tap();
  await player.closeSheet();

  await restartOnceSaved(page);
  await player.openMenu('Parts');
  await openSheet(page).getByText('Slow one').tap();
  await expect(player.keyAndTempo).toHaveText('F major · ≈ 96 BPM');
  await expect(player.chord).toHaveText('F');
  await expect(player.numeral).toHaveText('I');
  await expect(player.capoBanner).toContainText('capo 3');

  await player.openMenu('Share chart');
  await expect(openSheet(page)).toContainText('[Part 1]');
  await page.getByRole('switch', { name: 'Only Slow one' }).tap();
  await expect(openSheet(page)).not.toContainText('[Part 1]');
  await expect(openSheet(page)).toContainText('[Slow one] Key: F major');
});
