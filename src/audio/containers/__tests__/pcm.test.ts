import { loadFixture } from '../../../../test/fixtures/load';
import {
  after,
  indexOf,
  inserted,
  overwritten,
  sliceOf,
} from '../../../../test/fixtures/open';
import { ascii, bigEndian, joinBytes, littleEndian, uintBE } from '../bytes';
import { wavHeader } from '../wavHeader';

describe('a WAV gives the same samples', () => {
  const wav = loadFixture('s16-bwf.wav');
  const sizeAt = after('data', wav);
  const withSizes = (size: number): Uint8Array =>
    overwritten(
      overwritten(wav, 4, littleEndian(size, 4)),
      sizeAt,
      littleEndian(size, 4),
    );
  const oddChunk = [...ascii('note'), ...littleEndian(3, 4), 1, 2, 3];

  test.each([
    ['with the zero sizes of a killed recorder', withSizes(0)],
    [
      'when killed in the middle of a frame',
      joinBytes([withSizes(0), [1, 2, 3]]),
    ],
    ['with sizes never filled in', withSizes(0xffff_ffff)],
    ['with a chunk after them', joinBytes([wav, oddChunk])],
    ['after an odd chunk', inserted(wav, 12, oddChunk, [0])],
    ['after an odd chunk that lacks its pad byte', inserted(wav, 12, oddChunk)],
  ])('%s', async (_, bytes) => {
    expect(await sliceOf(bytes)).toEqual(await sliceOf(wav));
  });
});

test('24 bits kept in four bytes are read as four', async () => {
  const header = wavHeader(
    { encoding: 's32le', channels: 2, sampleRate: 8000 },
    80,
  );
  const index = await indexOf(
    joinBytes([overwritten(header, 34, [24]), new Uint8Array(80)]),
  );
  expect(index).toMatchObject({
    frameCount: 10,
    layout: { encoding: 's32le' },
  });
});

describe('an AIFF gives the same samples', () => {
  const aiff = loadFixture('s24.aiff');
  const common = after('COMM', aiff);
  const sound = after('SSND', aiff);
  const grown = overwritten(
    aiff,
    sound,
    bigEndian(uintBE(aiff, sound, 4) + 12, 4),
  );
  const commonChunk = aiff.subarray(common - 4, common + 22);

  test.each([
    [
      'with sizes never filled in',
      overwritten(
        overwritten(aiff, sound, [0, 0, 0, 0]),
        common + 6,
        [0, 0, 0, 0],
      ),
    ],
    [
      'with its format last',
      joinBytes([overwritten(aiff, common - 4, 'FLLR'), commonChunk]),
    ],
    ['padded at the end', joinBytes([grown, new Uint8Array(12)])],
    [
      'padded at the start',
      inserted(
        overwritten(grown, sound + 4, bigEndian(12, 4)),
        sound + 12,
        new Uint8Array(12),
      ),
    ],
    [
      'when 20 bits of the 24 count',
      overwritten(aiff, common + 10, bigEndian(20, 2)),
    ],
  ])('%s', async (_, bytes) => {
    expect(await sliceOf(bytes)).toEqual(await sliceOf(aiff));
  });
});
