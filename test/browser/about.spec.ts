import { version } from '../../app.json';
import { expect, test } from './support/test';

test('About gives the version, the privacy promise and the credits', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'About' }).click();

  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await expect(page.getByText('never uploaded')).toBeVisible();
  for (const name of ['GuitarSet', 'CMU Serif', 'ONNX Runtime']) {
    const credit = page.getByText(name, { exact: true });
    await credit.scrollIntoViewIfNeeded();
    await expect(credit).toBeInViewport();
  }

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No songs yet')).toBeVisible();
});
