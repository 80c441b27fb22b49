import type { Locator, Page } from '@playwright/test';

export function songRow(page: Page, name: string): Locator {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) });
}

/** The names in one folder of the app's own storage. */
export function storedFiles(page: Page, folder: string): Promise<string[]> {
  return page.evaluate(async name => {
    const root = await navigator.storage.getDirectory();
    const handle = await root.getDirectoryHandle(name, { create: true });
    return Array.fromAsync(handle.keys());
  }, folder);
}
