import type { Page } from '@playwright/test';
import { join, silence, strum } from '../synth';
import type { PlayerPage } from './support/player';
import { openSheet, openSong, restartOnceSaved } from './support/sheets';
import { expect, test } from './support/test';
import { boxOf } from './support/touch';

/** Changes fall mid-second, so that each block's second is certain. */
const LEAD_IN = silence(0.5);

async function secondsInView(player: PlayerPage): Promise<number[]> {
  return (await player.blocks()).map(block => block.startSeconds);
}

/** Reads the screen, since the labelled blocks say nothing of what the canvas drew. */
async function inkedSeconds(page: Page, player: PlayerPage): Promise<number[]> {
  const blocks = await player.blocks();
  const png = [...(await page.screenshot())];
  return page.evaluate(
    async shot => {
      const image = await createImageBitmap(
        new Blob([Uint8Array.from(shot.png)]),
      );
      const pixels = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      )!;
      pixels.drawImage(image, 0, 0);
      // Most of a line through the middle, which a name or the playhead may cross.
      const inked = shot.blocks.filter(({ x, y, width }) => {
        const { data } = pixels.getImageData(x - width / 2, y, width, 1);
        return (
          data.filter((red, index) => index % 4 === 0 && red < 128).length >
          width * 0.6
        );
      });
      return [...new Set(inked.map(block => block.startSeconds))];
    },
    { blocks: blocks.filter(block => block.width >= 20), png },
  );
}

async function expectZoom(
  page: Page,
  player: PlayerPage,
  seconds: string,
): Promise<void> {
  await player.openMenu();
  await expect(
    page.getByRole('status', { name: new RegExp(`^Row ${seconds} s$`) }),
  ).toBeVisible();
  await player.closeSheet();
}

test('the card reads out the chord and what is next, and holds still for a long name', async ({
  page,
  touch,
}) => {
  const player = await openSong(
    page,
    touch,
    join(LEAD_IN, strum('G C D Em G', { cents: -30 })),
  );
  await expect(page.getByText(/^≈ (2[5-9]|3[0-5]) cents flat$/)).toBeVisible();
  await player.tapChord('D');
  await expect(player.chord).toHaveText('D');
  await expect(player.tones).toHaveText('D F♯ A');
  await expect(player.numeral).toHaveText('V');
  await expect(player.nextChord).toHaveText('Em');
  await expect(player.countdown).toHaveText(/^in (1\.[89]|2\.[0-2]) s$/);
  await expect(player.beats).toHaveText('4 beats');
  await player.setSpeed(50);
  await expect(player.countdown).toHaveText(/^in (3\.[6-9]|4\.[0-4]) s$/);

  const places = (): Promise<unknown> =>
    Promise.all(
      [
        player.card,
        page.getByRole('img'),
        player.beats,
        player.block().first(),
      ].map(boxOf),
    );
  const before = await places();
  await player.tapChord('Em');
  await player.setTranspose(2);
  await player.setCapo(3);
  await expect(player.soundsAs).toHaveText('sounds as F♯m');
  await expect(page.getByText('Recording is in G')).toBeVisible();
  expect(await places()).toEqual(before);

  await player.card.tap();
  await expect(openSheet(page).getByRole('heading').first()).toHaveText('D♯m');
  await player.closeSheet();
  await player.button('About these estimates').tap();
  await expect(openSheet(page)).toContainText('melodies are not analysed');
});

test('the transport seeks, and the screen stays awake only until the song ends', async ({
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('G C D Em'));
  const locks = await page.evaluateHandle(() => {
    const count = { held: 0 };
    navigator.wakeLock.request = async () => {
      count.held++;
      return {
        release: async () => {
          count.held--;
        },
      } as WakeLockSentinel;
    };
    return count;
  });
  const locksHeld = (): Promise<number> => locks.evaluate(count => count.held);

  const { x, y, width, height } = await boxOf(player.slider);
  await touch.drag({ x: x + 4, y: y + height / 2 }, { x: width * 0.8 });
  await expect(player.slider).toHaveAttribute('aria-valuetext', '0:06 of 0:08');
  await expect(player.nextChord).toHaveText('End');
  await player.button('Back 5 seconds').tap();
  await expect(player.chord).toHaveText('G');
  await player.slider.press('ArrowRight');
  await expect(player.chord).toHaveText('Em');

  await player.button('Play').tap();
  await expect(player.slider).toHaveAttribute('aria-valuenow', '8');
  await expect.poll(locksHeld).toBe(0);
  await player.play();
  await expect(player.chord).not.toHaveText('Em');
  expect(await locksHeld()).toBe(1);
  await player.button('Back').tap();
  await expect.poll(locksHeld).toBe(0);
});

test('either part of a split block seeks to its start, and no-chord has no shapes', async ({
  page,
  touch,
}) => {
  const player = await openSong(
    page,
    touch,
    join(silence(2.5), strum('G Am C', { beatsPerChord: 8 })),
  );
  const [rest, ...blocks] = await player.blocks();
  await expect(player.chord).toHaveText('—');
  await expect(player.nextChord).toHaveText('G');

  const remainder = blocks.find(block => block.isHeld)!;
  await page.touchscreen.tap(remainder.x, remainder.y);
  await expect(player.slider).toHaveAttribute('aria-valuenow', '6');

  await touch.longPress({ x: rest.x, y: rest.y });
  await player.settle();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(player.chord).toHaveText('Am');
});

test('a pinch zooms about the pinched chord, a wheel turns Follow off, and both are kept', async ({
  page,
  touch,
}) => {
  const player = await openSong(
    page,
    touch,
    join(LEAD_IN, strum('G C D Em', { repeat: 6 })),
  );
  const pinched = (await player.blocks()).find(
    block => block.startSeconds === 26,
  )!;
  await touch.pinch({ x: pinched.x, y: pinched.y }, 40, 280);
  await expect(player.follow).toBeChecked();
  expect(await secondsInView(player)).toContain(26);
  expect(await secondsInView(player)).not.toContain(0);
  await expectZoom(page, player, '[23]');

  await player.slider.press('ArrowRight');
  expect(await secondsInView(player)).toEqual(expect.arrayContaining([4, 6]));
  await player.tapAt(24);
  await expect.poll(() => inkedSeconds(page, player)).toEqual([24]);
  await expect(player.follow).not.toBeChecked();
  await player.scrollTo(0);
  expect(await inkedSeconds(page, player)).toEqual([]);
  await player.follow.tap();
  await expect.poll(() => inkedSeconds(page, player)).toEqual([24]);

  await player.follow.tap();
  await player.openMenu();
  while (await player.button('Row up').isEnabled()) {
    await player.button('Row up').tap();
  }
  await player.closeSheet();
  const rows = async (): Promise<number> =>
    new Set((await player.blocks()).map(block => block.y)).size;
  expect(await rows()).toBe(1);

  await restartOnceSaved(page);
  await expect(player.follow).not.toBeChecked();
  await expectZoom(page, player, '60');
  expect(await rows()).toBe(1);
});

test('zoom steps that fall in one frame keep the current chord in view', async ({
  page,
  touch,
}) => {
  const player = await openSong(
    page,
    touch,
    join(LEAD_IN, strum('G C D Em', { repeat: 6 })),
  );
  await player.tapAt(32);
  await player.openMenu();
  await player.button('Row down').evaluate(
    (button: HTMLElement) =>
      new Promise<void>(resolve =>
        requestAnimationFrame(async () => {
          for (let step = 0; step < 3; step++) {
            button.click();
            await new Promise(next => setTimeout(next));
          }
          resolve();
        }),
      ),
  );
  await player.closeSheet();
  await expectZoom(page, player, '2');
  expect(await inkedSeconds(page, player)).toEqual([32]);
});

test('the capo suggestion comes back after Apply, but not after Dismiss', async ({
  page,
  touch,
}) => {
  const player = await openSong(page, touch, strum('Ab Db Eb Fm'));
  await expect(player.capoBanner).toContainText('G C D Em');
  await player.button('Apply').tap();
  await expect(player.capoBanner).toBeHidden();
  await player.setCapo(0);
  await player.button('Dismiss').tap();

  await restartOnceSaved(page);
  await expect(player.block('D♭')).toBeAttached();
  await expect(player.capoBanner).toBeHidden();

  await player.openMenu('Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Flat song');
  await player.button('Save').tap();
  await expect(player.title).toHaveText('Flat song');
});
