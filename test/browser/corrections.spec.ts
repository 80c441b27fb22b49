import type { Page } from '@playwright/test';
import { strum } from '../synth';
import { songRow } from './support/library';
import type { PlayerPage } from './support/player';
import {
  facesOfTempos,
  openSheet,
  openSong,
  openTab,
  restartOnceSaved,
  SONG_NAME,
} from './support/sheets';
import { expect, test } from './support/test';

async function choose(page: Page, group: string, name: string): Promise<void> {
  await page
    .getByRole('radiogroup', { name: group })
    .getByRole('radio', { name, exact: true })
    .tap();
}

async function expectTimeline(
  player: PlayerPage,
  spoken: string,
): Promise<void> {
  await expect
    .poll(async () =>
      (await player.blocks())
        .filter(block => !block.isHeld && block.spoken !== 'No chord')
        .map(block => block.spoken)
        .join(', '),
    )
    .toBe(spoken);
}

test('a chord corrected under a capo, with all like it, is kept at recorded pitch until restored', async ({
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('A D E D A'));
  await player.setCapo(2);
  await player.holdChord('C');
  await openTab(page, 'Correct');
  const heading = openSheet(page).getByRole('heading').first();

  const likeliest = player.button(/^Change to /).first();
  const likeliestName = await likeliest.innerText();
  await likeliest.tap();
  await expect(heading).toHaveText(likeliestName);
  await player.button('Undo').tap();
  await expect(heading).toHaveText('C');

  await player.button('Other chord').tap();
  await choose(page, 'Root', 'A');
  await choose(page, 'Type', 'minor seventh');
  await choose(page, 'Bass', 'G');
  await player.button('Use A minor seventh over G').tap();
  await player.button('Also change 1 more C major block').tap();
  await expect(heading).toHaveText('Am7/G');
  await openTab(page, 'Shapes');
  await expect(openSheet(page)).toContainText('Play Am7, with G in the bass.');
  await player.closeSheet();

  await restartOnceSaved(page);
  await player.setCapo(0);
  await expectTimeline(
    player,
    'A major, B minor seventh over A, E major, B minor seventh over A, A major',
  );

  await player.openMenu('Simple chords');
  await player.closeSheet();
  await expectTimeline(player, 'A major, B minor, E major, B minor, A major');

  await player.openMenu('Restore detected chords');
  await player.button('Restore').tap();
  await expectTimeline(player, 'A major, D major, E major, D major, A major');
});

test('a block is split, an edge moved and a block merged, and they stay so', async ({
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('G C D Em G'));
  const start = page.getByRole('status', { name: /^Start / });
  const startSeconds = async (): Promise<number> =>
    Number((await start.innerText()).split(':')[1]);
  await player.holdChord('C');
  await openTab(page, 'Correct');

  await player.button(/^Split at /).tap();
  await expect(player.button(/^Previous block: C major/)).toBeVisible();
  const splitSeconds = await startSeconds();
  expect(splitSeconds).toBeCloseTo(3, 0);
  await player.button('Start up').tap();
  await expect.poll(startSeconds).toBeGreaterThan(splitSeconds);
  const movedSeconds = await startSeconds();

  await player.button(/^Next block: D major/).tap();
  await player.button('Merge into next').tap();
  await player.closeSheet();

  await restartOnceSaved(page);
  await expectTimeline(player, 'G major, C major, C major, E minor, G major');
  await player.holdChord('C', 1);
  await openTab(page, 'Correct');
  expect(await startSeconds()).toBe(movedSeconds);
});

test('the relative key is one tap, and the tempo halves and doubles', async ({
  page,
  touch,
}) => {
  const player = await openSong(
    page,
    touch,
    strum('G C D G', { bpm: 100, repeat: 2 }),
  );
  await expect(player.keyAndTempo).toHaveText('G major · ≈ 100 BPM');
  await player.openMenu('Key and tempo');

  await choose(page, 'Key note', 'D');
  await expect(player.keyAndTempo).toContainText('D major');
  await player.button('Undo').tap();
  await player.button('Use relative key, E minor').tap();
  await player.button('Halve').tap();
  await player.button('Double').tap();
  await expect(openSheet(page)).toContainText('≈ 100 BPM');
  await player.button('Halve').tap();
  expect(await facesOfTempos(page)).toEqual([
    'IBMPlexMono-Regular',
    'IBMPlexMono-Regular',
  ]);
  await player.closeSheet();

  await restartOnceSaved(page);
  await expect(player.keyAndTempo).toHaveText('E minor · ≈ 50 BPM');
  await player.tapChord('C');
  await expect(player.numeral).toHaveText('VI');
  await expect(player.beats).toHaveText('2 beats');
  await player.button('Back').tap();
  await expect(songRow(page, SONG_NAME)).toContainText('E minor');
});
