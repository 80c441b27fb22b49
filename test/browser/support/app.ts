import type { Page } from '@playwright/test';
import type { Fold, FoldMessage } from '../../../dev/browser/folds';

/** A path on disk, or a file made by the test. */
export type AudioFile = string | { name: string; bytes: Uint8Array };

export async function pickFile(
  page: Page,
  file: AudioFile,
  button = 'Import',
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).tap();
  await (
    await chooser
  ).setFiles(
    typeof file === 'string'
      ? file
      : {
          name: file.name,
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(file.bytes),
        },
  );
}

/** From the Library to the song's Player. */
export async function importSong(page: Page, file: AudioFile): Promise<void> {
  await pickFile(page, file);
  await page.getByRole('button', { name: 'Play', exact: true }).waitFor();
}

export async function setFold(page: Page, fold: Fold): Promise<void> {
  await page.evaluate(message => window.postMessage(message), {
    fold,
  } satisfies FoldMessage);
}
