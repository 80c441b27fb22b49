import { PCM_FIXTURES } from '../../../test/fixtures/catalogue';
import { difference, readJoined } from '../../../test/fixtures/compare';
import { loadFixture } from '../../../test/fixtures/load';
import { indexOf } from '../../../test/fixtures/open';
import { sweep } from '../../../test/fixtures/signal';
import { createPcmDecoder } from '../../../test/standIns/decoder';
import { createMemoryFiles } from '../../../test/standIns/files';
import { toWav } from '../../../test/synth';
import {
  DecoderUnavailableError,
  type AudioDecoder,
} from '../../services/decoder';
import { checkAudio } from '../checkAudio';
import { createAudioReader, type AudioReader } from '../reader';

const pcmDecoder = createPcmDecoder();

function sweepWav(seconds: number, sampleRate: number): Uint8Array {
  return toWav({ channels: sweep(seconds, sampleRate, 1), sampleRate });
}

async function readerOf(
  song: Uint8Array,
  decoder = pcmDecoder,
): Promise<AudioReader> {
  return createAudioReader(
    { files: createMemoryFiles({ song }), decoder },
    'song',
    await indexOf(song),
  );
}

function rejecting(error: unknown): AudioDecoder {
  return { decode: () => Promise.reject(error) };
}

test.each(PCM_FIXTURES)(
  '$name gives back the signal that went in',
  async fixture => {
    const { name, seconds, sampleRate, channels } = fixture;
    const joined = await readJoined(
      await readerOf(loadFixture(name)),
      sampleRate,
      3,
    );
    const { peak } = difference(joined, sweep(seconds, sampleRate, channels));
    expect(peak).toBeLessThan(/8\.|law/.test(name) ? 0.01 : 0.0001);
  },
);

test.each([8000, 11_025, 32_000, 44_100, 48_000, 96_000, 192_000])(
  'slices resampled from %d Hz join into a whole decode',
  async sampleRate => {
    const song = sweepWav(0.5, sampleRate);
    const joined = await readJoined(await readerOf(song), 22_050, 11);
    const whole = await pcmDecoder.decode(song.slice().buffer, 22_050);
    expect(difference(joined, whole).peak).toBeLessThan(1e-6);
  },
);

test('gives exactly the frames asked for, with zeros outside the audio', async () => {
  const reader = await readerOf(
    toWav({ channels: [new Float32Array(3).fill(0.5)], sampleRate: 8000 }),
  );
  const read = async (start: number, count: number): Promise<number[]> =>
    Array.from((await reader.read(start, count, 8000))[0], Math.ceil);
  expect(await read(-2, 7)).toEqual([0, 0, 1, 1, 1, 0, 0]);
  expect(await read(-9, 2)).toEqual([0, 0]);
  expect(await read(3, 2)).toEqual([0, 0]);
  expect(await read(1, 0)).toEqual([]);
});

test('decodes a long read in bounded slices', async () => {
  const song = sweepWav(11, 192_000);
  const decode = jest.fn(pcmDecoder.decode);
  const channels = await (
    await readerOf(song, { decode })
  ).read(0, 11 * 8000, 8000);
  expect(decode).toHaveBeenCalledTimes(2);
  expect(difference(channels, sweep(11, 8000, 1)).peak).toBeLessThan(0.0001);
});

test('overlapping reads do not disturb each other', async () => {
  const reader = await readerOf(sweepWav(10, 8000));
  const together = await Promise.all([
    reader.read(100, 50, 8000),
    reader.read(70_000, 50, 8000),
  ]);
  expect(together).toEqual([
    await reader.read(100, 50, 8000),
    await reader.read(70_000, 50, 8000),
  ]);
});

test('fills both channels when a decoder gives one', async () => {
  const reader = await readerOf(loadFixture('s16-bwf.wav'), {
    decode: async (...args) => (await pcmDecoder.decode(...args)).slice(0, 1),
  });
  const [left] = sweep(0.1, 8000, 1);
  expect(
    difference(await reader.read(0, 800, 8000), [left, left]).peak,
  ).toBeLessThan(0.0001);
});

test.each<[string, AudioDecoder]>([
  ['fails', rejecting('Failed to decode any frames')],
  [
    'loses a packet',
    {
      decode: async (...args) => [
        (await pcmDecoder.decode(...args))[0].subarray(576),
      ],
    },
  ],
])('says where the damage is when the decoder %s', async (_, decoder) => {
  const reader = await readerOf(sweepWav(10, 8000), decoder);
  await expect(reader.read(7 * 8000, 12_000, 8000)).rejects.toThrow(
    "The audio between 0:07 and 0:09 couldn't be decoded.",
  );
});

test('says so when the file has gone', async () => {
  const services = { files: createMemoryFiles(), decoder: pcmDecoder };
  const reader = createAudioReader(
    services,
    'song',
    await indexOf(sweepWav(1, 8000)),
  );
  await expect(reader.read(0, 10, 8000)).rejects.toThrow(
    'The audio file is missing.',
  );
});

describe('the import check', () => {
  const files = createMemoryFiles({ song: sweepWav(10, 8000) });

  test('decodes one small slice', async () => {
    const decode = jest.fn(pcmDecoder.decode);
    expect(
      await checkAudio({ files, decoder: { decode } }, 'song'),
    ).toMatchObject({ durationMs: 10_000 });
    expect(decode).toHaveBeenCalledTimes(1);
    expect(decode.mock.calls[0][0].byteLength).toBeLessThan(4000);
  });

  test.each([
    [new Error('EncodingError'), "This file couldn't be read."],
    [new DecoderUnavailableError('No ffmpeg'), 'No ffmpeg'],
  ])('turns the decoder\'s %p into "%s"', async (error, message) => {
    await expect(
      checkAudio({ files, decoder: rejecting(error) }, 'song'),
    ).rejects.toThrow(message);
  });
});
