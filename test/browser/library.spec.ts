import type { BrowserContext, Locator, Page } from '@playwright/test';
import { silence, strum, toWav } from '../synth';
import { importSong, pickFile } from './support/app';
import { songRow, storedFiles } from './support/library';
import { expect, test } from './support/test';
import { boxOf } from './support/touch';

const SONG = { name: 'Águas.wav', bytes: toWav(strum('G C D G')) };
const MODEL_URL = '**/*.onnx';

function button(within: Page | Locator, name: string): Locator {
  return within.getByRole('button', { name, exact: true });
}

/** No analysis can finish until the returned function is called. */
async function holdModel(context: BrowserContext): Promise<() => void> {
  let release = (): void => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await context.route(MODEL_URL, route =>
    released.then(() => route.continue()),
  );
  return release;
}

test('songs are numbered, searched, renamed and deleted without a gesture', async ({
  page,
}) => {
  await page.goto('/');
  for (const name of ['Águas', 'Águas (2)']) {
    await importSong(page, SONG);
    await button(page, 'Back').tap();
    await expect(songRow(page, name)).toContainText('0:08 · G major · Opened');
  }

  await button(page, 'Options for Águas (2)').press('Enter');
  await button(page, 'Rename').press('Enter');
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await expect(nameField).toBeFocused();
  await nameField.fill('100% live');
  await nameField.press('Enter');

  const search = page.getByRole('textbox', { name: 'Search songs' });
  await expect(songRow(page, '100% live')).toBeVisible();
  await search.fill('AGUAS');
  await expect(songRow(page, '100% live')).toBeHidden();
  await button(page, 'Options for Águas').tap();
  await button(page, 'Delete').tap();
  await button(
    page.getByRole('dialog', { name: 'Delete this song?' }),
    'Delete',
  ).tap();
  await expect(page.getByText('No matches')).toBeVisible();
  await expect.poll(() => storedFiles(page, 'audio')).toHaveLength(1);

  await page.reload();
  await expect(songRow(page, '100% live')).toContainText('Ready');
  await expect(songRow(page, 'Águas')).toBeHidden();
});

test('a swipe with the mouse opens no song, and Cancel keeps it', async ({
  page,
}) => {
  await page.goto('/');
  await importSong(page, SONG);
  await button(page, 'Back').tap();

  const { x, y } = await boxOf(songRow(page, 'Águas'));
  await page.mouse.move(x + 200, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 30, { steps: 10 });
  await page.mouse.up();
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Delete')).toBeHidden();
  await songRow(page, 'Águas').click();
  await expect(button(page, 'Play')).toBeVisible();
});

test('Cancel and a kill leave Pending, and analysis goes on behind the Library', async ({
  context,
  page,
}) => {
  const releaseModel = await holdModel(context);
  const row = songRow(page, 'Águas');
  await page.goto('/');
  await pickFile(page, SONG);
  await expect(
    page.getByRole('progressbar', { name: 'Analysis' }),
  ).toHaveAttribute('aria-valuenow', /^\d$/);
  await expect(page.getByText('Chords', { exact: true })).toBeVisible();
  await button(page, 'Cancel').tap();
  await expect(row).toContainText('Pending');

  await row.tap();
  await button(page, 'Back').tap();
  await expect(row).toContainText('Analyzing');
  await page.reload();
  await expect(row).toContainText('Pending');

  await row.tap();
  await button(page, 'Back').tap();
  await pickFile(page, SONG);
  await expect(page.getByText('“Águas” is still going')).toBeVisible();
  await button(page, 'Back').tap();
  releaseModel();
  await expect(row).toContainText('Ready');
  await expect(songRow(page, 'Águas (2)')).toContainText(
    'G major · Not opened yet',
  );
});

test('a failed row gives its reason, and Retry opens the Player', async ({
  context,
  page,
}) => {
  await context.route(MODEL_URL, route => route.abort());
  await page.goto('/');
  await pickFile(page, SONG);
  await expect(
    page.getByRole('heading', { name: 'Analysis failed' }),
  ).toBeVisible();
  await button(page, 'Back').tap();
  await expect(songRow(page, 'Águas')).toContainText('stopped unexpectedly');

  await context.unroute(MODEL_URL);
  await page.reload();
  await songRow(page, 'Águas').tap();
  await button(page, 'Retry').tap();
  await expect(button(page, 'Play')).toBeVisible();
});

test('a song restored without its audio shows its chords and takes the file again', async ({
  page,
}) => {
  await page.goto('/');
  await importSong(page, SONG);
  await page.reload();
  await songRow(page, 'Águas').waitFor();
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('audio', {
      recursive: true,
    }),
  );

  await songRow(page, 'Águas').tap();
  await expect(page.getByText('The audio is missing')).toBeVisible();
  await expect(page.getByLabel(/^C.* at 0:0/)).toBeAttached();
  await pickFile(page, SONG, 'Pick file');
  await expect(page.getByText('The audio is missing')).toBeHidden();
  await button(page, 'Play').tap();
  await expect(button(page, 'Pause')).toBeVisible();
});

test('a full disk refuses an import and leaves no partial file', async ({
  context,
  page,
  baseURL,
}) => {
  await page.goto('/');
  await page.getByText('No songs yet').waitFor();
  const devTools = await context.newCDPSession(page);
  const origin = baseURL!;
  const { usage } = await devTools.send('Storage.getUsageAndQuota', { origin });
  await devTools.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: usage + 100_000,
  });

  await pickFile(page, { name: 'Long.wav', bytes: toWav(silence(200)) });
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  await expect(page.getByText('No songs yet')).toBeVisible();
  expect(await storedFiles(page, 'audio')).toEqual([]);
});

test('a second tab says so, and opens the library once the first is closed', async ({
  context,
  page,
}) => {
  await page.goto('/');
  await importSong(page, SONG);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();

  await page.close();
  await button(second, 'Try again').tap();
  await expect(songRow(second, 'Águas')).toContainText('Ready');
});
