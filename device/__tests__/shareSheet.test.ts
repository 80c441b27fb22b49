import { disk, ROOT, sharing } from './native/disk';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { StorageFullError } from '../../src/services/errors';
import { createShareSheet } from '../shareSheet';
import { describeOnBoth } from './native/platform';

const CHART = {
  title: 'Águas',
  fileName: '100% Águas #2 [Live].cho',
  text: '[B♭] [F]',
};

describeOnBoth(() => {
  test('the chart is shared as a file under its own name', async () => {
    await createShareSheet().share(CHART);
    const path = fileURLToPath(sharing.shareAsync.mock.lastCall[0]);
    expect(path).toBe(`${ROOT}/caches/${CHART.fileName}`);
    expect(readFileSync(path, 'utf8')).toBe(CHART.text);
  });
});

test('a full disk is named', async () => {
  disk.isFull = true;
  await expect(createShareSheet().share(CHART)).rejects.toThrow(
    StorageFullError,
  );
});
