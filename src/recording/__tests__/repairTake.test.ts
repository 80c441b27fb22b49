import { createMemoryFiles } from '../../../test/standIns/files';
import { ascii, joinBytes, littleEndian } from '../../audio/containers/bytes';
import { wavHeader } from '../../audio/containers/wavHeader';
import { indexAudio } from '../../audio/indexAudio';
import { repairTake } from '../repairTake';

const PATH = 'takes/take';
const ONE_SECOND = new Uint8Array(16_000).fill(1);
const DATA_CHUNK_OFFSET = 36;

const headerFor = (dataBytes: number): Uint8Array =>
  wavHeader({ encoding: 's16le', channels: 1, sampleRate: 8000 }, dataBytes);

test.each([
  ['unfilled', 0],
  ['stale', 4000],
  ['too large', 0xffff_ff00],
  ['right', ONE_SECOND.length],
])('a header whose sizes are %s ends up right', async (_, dataBytes) => {
  const files = createMemoryFiles({
    [PATH]: joinBytes([headerFor(dataBytes), ONE_SECOND]),
  });
  expect(await repairTake(files, PATH)).toBe(true);
  expect(files.contents.get(PATH)).toEqual(
    joinBytes([headerFor(ONE_SECOND.length), ONE_SECOND]),
  );
});

test('padding before the samples and half a frame after them are left out', async () => {
  const header = headerFor(2);
  const padding = [ascii('FLLR'), littleEndian(4044, 4), new Uint8Array(4044)];
  const files = createMemoryFiles({
    [PATH]: joinBytes([
      header.subarray(0, DATA_CHUNK_OFFSET),
      ...padding,
      header.subarray(DATA_CHUNK_OFFSET),
      ONE_SECOND,
      [1],
    ]),
  });
  await repairTake(files, PATH);
  expect(await indexAudio(files, PATH)).toMatchObject({ frameCount: 8000 });
});

test.each([0, 20, 44, 45])('a take of %i bytes has no audio', async length => {
  const files = createMemoryFiles({
    [PATH]: joinBytes([headerFor(0), ONE_SECOND]).slice(0, length),
  });
  expect(await repairTake(files, PATH)).toBe(false);
});

test('a failed read is not taken for an empty take', async () => {
  const files = createMemoryFiles({
    [PATH]: joinBytes([headerFor(0), ONE_SECOND]),
  });
  jest.spyOn(files, 'read').mockRejectedValue(new Error('Busy'));
  await expect(repairTake(files, PATH)).rejects.toThrow('Busy');
});
