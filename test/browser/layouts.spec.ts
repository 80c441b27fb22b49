import type { Page } from '@playwright/test';
import type { Fold } from '../../dev/browser/folds';
import { strum } from '../synth';
import { setFold } from './support/app';
import type { PlayerPage } from './support/player';
import { openSong } from './support/sheets';
import { expect, test } from './support/test';
import { boxOf } from './support/touch';

type Device = [width: number, height: number, fold: Fold];

const DEVICES = {
  smallPhone: [320, 568, 'none'],
  landscape: [844, 390, 'none'],
  tablet: [820, 1180, 'none'],
  unfolded: [700, 820, 'flat'],
  halfOpen: [820, 700, 'half-open'],
} satisfies Record<string, Device>;

async function become(
  page: Page,
  player: PlayerPage,
  [width, height, fold]: Device,
): Promise<void> {
  await page.setViewportSize({ width, height });
  await setFold(page, fold);
  await player.settle();
}

/** The labels of controls that are off the screen or too small for a thumb. */
function unusableControls(page: Page): Promise<(string | null)[]> {
  const controls = page
    .getByRole('button')
    .or(page.getByRole('switch'))
    .or(page.getByRole('slider'));
  return controls.evaluateAll(elements =>
    elements
      .filter(element => {
        const { left, top, right, bottom, width, height } =
          element.getBoundingClientRect();
        const isOnScreen =
          left >= 0 && top >= 0 && right <= innerWidth && bottom <= innerHeight;
        const isBlock = element.closest('[aria-label="Chord timeline"]');
        return !isOnScreen || (!isBlock && Math.min(width, height) < 48);
      })
      .map(element => element.ariaLabel),
  );
}

test('each layout puts the card, the timeline and the controls in their places', async ({
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('G C D Em'));
  const parts = (): Promise<Awaited<ReturnType<typeof boxOf>>[]> =>
    Promise.all(
      [
        player.card,
        player.timeline,
        player.button('Capo down'),
        player.chord,
      ].map(boxOf),
    );

  let [card, timeline, controls, chord] = await parts();
  const portraitChord = chord;
  expect(card.y + card.height).toBeLessThanOrEqual(timeline.y);
  expect(timeline.y + timeline.height).toBeLessThanOrEqual(controls.y);

  for (const device of [DEVICES.landscape, DEVICES.tablet]) {
    await become(page, player, device);
    [card, timeline, controls] = await parts();
    expect(timeline.x + timeline.width).toBeLessThanOrEqual(
      Math.min(card.x, controls.x),
    );
  }

  await become(page, player, DEVICES.unfolded);
  [card, timeline, controls, chord] = await parts();
  expect(timeline.width).toBe(700);
  expect(chord.height).toBeGreaterThan(1.5 * portraitChord.height);

  await become(page, player, DEVICES.halfOpen);
  [card, timeline, controls, chord] = await parts();
  const hingeY = 350;
  expect(Math.min(timeline.y, controls.y)).toBeGreaterThanOrEqual(hingeY);
  expect(chord.height).toBeGreaterThan(2.5 * portraitChord.height);
  const raised = await page
    .locator('[dir=auto]:visible')
    .evaluateAll(
      (texts, y) =>
        texts
          .filter(text => text.getBoundingClientRect().top < y)
          .map(text => text.textContent),
      hingeY,
    );
  expect(raised).toEqual([
    'G',
    'Next',
    'C',
    expect.stringMatching(/^in \d\.\d s$/),
  ]);
});

test('turning and folding keep the song playing, and every control within reach', async ({
  page,
  touch,
}) => {
  const player = await openSong(
    page,
    touch,
    strum('G C D Em', { beatsPerChord: 48 }),
  );
  await player.seekTo(10);
  await player.play();
  let seconds = 9;
  for (const device of Object.values(DEVICES)) {
    await become(page, player, device);
    expect(await player.positionSeconds()).toBeGreaterThanOrEqual(seconds);
    await expect.poll(() => player.positionSeconds()).toBeGreaterThan(seconds);
    seconds = await player.positionSeconds();
    await expect(player.button('Pause')).toBeVisible();
    expect(await unusableControls(page)).toEqual([]);
  }
});
