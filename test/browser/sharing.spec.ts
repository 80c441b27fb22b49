import type { Page } from '@playwright/test';
import { ChordProParser } from 'chordsheetjs';
import { readFile } from 'node:fs/promises';
import { strum } from '../synth';
import { openSheet, openSong, openTab } from './support/sheets';
import { expect, test } from './support/test';

/** In the browser a shared chart downloads. */
async function share(page: Page): Promise<{ name: string; text: string }> {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share', exact: true }).tap();
  const download = await started;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('a chart is shared as plain text and as ChordPro, in the shapes played', async ({
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('A D E A', { repeat: 3 }));
  await player.setCapo(2);
  await player.openMenu('Share chart');

  const plain = await share(page);
  expect(plain.name).toBe('Harbour.txt');
  expect(plain.text).toBe(`Harbour
Capo: 2
Key: G major (sounds as A major)
Tempo: 120 BPM
Time: 4/4

0:00 | G | C | D | G | x3
`);
  await expect(openSheet(page)).toContainText(plain.text);

  await openTab(page, 'ChordPro');
  const chordPro = await share(page);
  const song = new ChordProParser().parse(chordPro.text);
  expect(chordPro.name).toBe('Harbour.cho');
  expect([song.title, song.key, song.capo, song.tempo]).toEqual([
    'Harbour',
    'G',
    '2',
    '120',
  ]);
  expect(song.getChords()).toEqual(['G', 'C', 'D']);

  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Refused');
    };
  });
  await player.button('Share').tap();
  await expect(openSheet(page)).toContainText("The chart wasn't shared");
});
