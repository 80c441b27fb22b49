import { disk, ROOT } from './native/disk';
import { readdirSync, writeFileSync } from 'node:fs';
import { StorageFullError } from '../../src/services/errors';
import { createFiles } from '../files';
import { describeOn, describeOnBoth } from './native/platform';

const AWKWARD_NAME = '100% Águas #2.mp3';
const files = createFiles();

function offer(folderUri: string) {
  writeFileSync(`${ROOT}/outside/${AWKWARD_NAME}`, 'sound');
  return {
    uri: `${folderUri}/${encodeURIComponent(AWKWARD_NAME)}`,
    name: AWKWARD_NAME,
    size: 5,
  };
}

test('a write makes the folder and the file, and keeps the bytes outside its range', async () => {
  await files.write('audio/a', 0, Uint8Array.of(1, 2, 3, 4));
  await files.write('audio/a', 1, Uint8Array.of(9));
  expect([...(await files.read('audio/a', 0, 100))]).toEqual([1, 9, 3, 4]);
  expect([...(await files.read('audio/a', 2, 1))]).toEqual([3]);
  expect(await files.size('audio/a')).toBe(4);
  expect(disk.openHandles).toBe(0);
});

test('a read lets other tasks run first', async () => {
  await files.write('audio/a', 0, Uint8Array.of(1));
  const draw = jest.fn();
  setTimeout(draw, 0);
  await files.read('audio/a', 0, 1);
  expect(draw).toHaveBeenCalled();
});

test('files move, list and go', async () => {
  await files.write('takes/a', 0, Uint8Array.of(1));
  await files.move('takes/a', 'audio/b');
  expect([await files.list('takes'), await files.list('audio')]).toEqual([
    [],
    ['b'],
  ]);
  await files.remove('audio/b');
  expect(await files.list('audio')).toEqual([]);
});

test('only reading something missing is an error', async () => {
  expect(await files.size('audio/none')).toBeNull();
  expect(await files.list('audio')).toEqual([]);
  await expect(files.remove('audio/none')).resolves.toBeUndefined();
  await expect(files.read('audio/none', 0, 1)).rejects.toMatchObject({
    code: 'ENOENT',
  });
});

test('free space is that of internal storage', async () => {
  expect(await files.freeBytes()).toBe(5e9);
});

describeOnBoth(() => {
  test('a full disk is named, and the file is closed', async () => {
    disk.isFull = true;
    await expect(files.write('audio/a', 0, Uint8Array.of(1))).rejects.toThrow(
      StorageFullError,
    );
    expect(disk.openHandles).toBe(0);
  });
});

describeOn('ios', () => {
  test("the picker's own copy is moved in, so the song takes its space once", async () => {
    await files.copyIn(offer(`file://${ROOT}/outside`), 'audio/a');
    expect(await files.size('audio/a')).toBe(5);
    expect(readdirSync(`${ROOT}/outside`)).toEqual([]);
  });
});

describeOn('android', () => {
  test("the user's file is copied and stays", async () => {
    await files.copyIn(offer('content://outside'), 'audio/a');
    expect(await files.size('audio/a')).toBe(5);
    expect(readdirSync(`${ROOT}/outside`)).toEqual([AWKWARD_NAME]);
  });

  test('a copy onto a full disk is named', async () => {
    disk.isFull = true;
    await expect(
      files.copyIn(offer('content://outside'), 'audio/a'),
    ).rejects.toThrow(StorageFullError);
  });
});
