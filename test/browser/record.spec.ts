/** Chromium's microphone plays a file, from its start each time that it opens. */
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { chromiumPath } from '../../dev/chromium';
import { strum, toWav } from '../synth';
import { songRow, storedFiles } from './support/library';
import { PlayerPage } from './support/player';
import { expect, test } from './support/test';

const MICROPHONE_FILE = join(
  tmpdir(),
  `chord-finder-microphone-${process.pid}.wav`,
);
const DEFAULT_NAME = /^Recording \d+ \w+ \d{4} \d\d:\d\d/;

test.use({
  permissions: ['microphone'],
  launchOptions: {
    executablePath: chromiumPath(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${MICROPHONE_FILE}`,
    ],
  },
});

test.beforeAll(() => writeFileSync(MICROPHONE_FILE, toWav(strum('G C D Em'))));
test.afterAll(() => rmSync(MICROPHONE_FILE));
test.beforeEach(({ page }) => page.goto('/'));

async function tap(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().tap();
}

async function elapsedSeconds(page: Page): Promise<number> {
  return Number((await page.getByRole('timer').innerText()).split(':')[1]);
}

async function recordUntil(page: Page, seconds: number): Promise<void> {
  await expect
    .poll(() => elapsedSeconds(page), { intervals: [100], timeout: 30_000 })
    .toBeGreaterThanOrEqual(seconds);
}

async function startTake(page: Page): Promise<void> {
  await tap(page, 'Record');
  await tap(page, 'Start');
}

test('a recording gives back the chords that were played', async ({
  page,
  touch,
}) => {
  await tap(page, 'Record');
  await expect(page.getByRole('meter', { name: 'Level' })).toHaveAttribute(
    'aria-valuenow',
    /^[89]\d$/,
  );
  await tap(page, 'Start');
  await recordUntil(page, 8);
  await tap(page, 'Stop');

  const name = page.getByRole('textbox', { name: 'Name' });
  await expect(name).toHaveValue(DEFAULT_NAME);
  await name.fill('Kitchen idea');
  await tap(page, 'Save');

  const player = new PlayerPage(page, touch);
  await expect(player.title).toHaveText('Kitchen idea');
  await player.block('Em').first().waitFor({ state: 'attached' });
  const chords = (await player.blocks())
    .filter(block => !block.isHeld)
    .map(block => block.spoken);
  expect(chords.join(', ')).toContain('G major, C major, D major, E minor');
});

test('a take cut off by a reload comes back as a Pending project', async ({
  page,
  touch,
}) => {
  await startTake(page);
  await recordUntil(page, 3);
  await page.reload();

  const row = page.getByRole('button', { name: DEFAULT_NAME });
  await expect(row).toContainText(/pending/i);
  await row.tap();
  await expect(new PlayerPage(page, touch).block('G').first()).toBeAttached();
});

test('Pause holds the time, and neither Back nor a dismissed prompt loses the take', async ({
  page,
}) => {
  await startTake(page);
  await recordUntil(page, 1);
  await tap(page, 'Pause');
  await expect(page.getByRole('status')).toHaveText('Paused');
  const pausedAt = await elapsedSeconds(page);
  await tap(page, 'Back');
  await tap(page, 'Carry on');
  expect(await elapsedSeconds(page)).toBe(pausedAt);
  await tap(page, 'Resume');
  await recordUntil(page, pausedAt + 1);

  await tap(page, 'Back');
  await page.getByRole('dialog').getByRole('button', { name: 'Stop' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Half typed');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Play', exact: true }).waitFor();
  await tap(page, 'Back');
  await expect(songRow(page, 'Half typed')).toBeVisible();
  expect(await storedFiles(page, 'takes')).toEqual([]);
});

test('low storage stops the take and keeps it', async ({ page }) => {
  await startTake(page);
  await recordUntil(page, 1);
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 100e6, usage: 90e6 });
  });

  await expect(page.getByRole('dialog')).toContainText('Not enough storage');
  await tap(page, 'Save');
  await page.getByRole('button', { name: 'Play', exact: true }).waitFor();
  await expect(page.getByRole('heading', { name: DEFAULT_NAME })).toBeVisible();
});

test('a microphone allowed in settings works on return', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await tap(page, 'Record');
  const opened = context.waitForEvent('page');
  await tap(page, 'Open settings');
  const settings = await opened;
  await expect(settings.getByRole('heading')).toHaveText(
    'Allow the microphone',
  );

  await context.grantPermissions(['microphone']);
  await settings.close();
  // Under automation every tab stays visible, so the return is announced by hand.
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(page.getByRole('button', { name: 'Start' })).toBeEnabled();
});
