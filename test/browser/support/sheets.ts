import type { Locator, Page } from '@playwright/test';
import { toWav, type Pcm } from '../../synth';
import { importSong } from './app';
import { songRow } from './library';
import { PlayerPage } from './player';
import type { Touch } from './touch';

export const SONG_NAME = 'Harbour';

export async function openSong(
  page: Page,
  touch: Touch,
  pcm: Pcm,
): Promise<PlayerPage> {
  await page.goto('/');
  await importSong(page, { name: `${SONG_NAME}.wav`, bytes: toWav(pcm) });
  return new PlayerPage(page, touch);
}

export async function restartAndReopen(page: Page): Promise<void> {
  await page.reload();
  await songRow(page, SONG_NAME).tap();
}

/** Reopens the song first, since that read waits for any save on its way. */
export async function restartOnceSaved(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await songRow(page, SONG_NAME).tap();
  await page.getByRole('button', { name: 'Play', exact: true }).waitFor();
  await restartAndReopen(page);
}

/** The topmost one. */
export function openSheet(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

/** The serif has no ≈, so every tempo must be set in another face. */
export function facesOfTempos(page: Page): Promise<string[]> {
  return page
    .getByText('≈')
    .evaluateAll(texts => texts.map(text => getComputedStyle(text).fontFamily));
}
