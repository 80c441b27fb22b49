import {
  encoderTagFor,
  LAME_DELAY_FRAMES,
} from '../../../test/fixtures/encoderTag';
import { loadFixture } from '../../../test/fixtures/load';
import { after, overwritten } from '../../../test/fixtures/open';
import { aiffHeader } from '../containers/aiffHeader';
import { ascii, bigEndian, joinBytes, littleEndian } from '../containers/bytes';
import { cutSlice } from '../containers/cutSlice';
import { openSource, type ReadableFiles } from '../containers/source';
import { wavHeader } from '../containers/wavHeader';
import { indexAudio } from '../indexAudio';

const TWO_HOURS_MS = 7_200_000;
const TOO_LONG = 'Recordings up to 2 hours are supported.';
const FRAMES_PER_MS = 48;

type LongFile = ReadableFiles & { reads: number[] };

/** `head`, then `unit` over and over. It exists only as it is read. */
function longFile(head: Uint8Array, unit: Uint8Array, count: number): LongFile {
  const reads: number[] = [];
  return {
    reads,
    size: async () => head.length + unit.length * count,
    async read(_, offset, length) {
      reads.push(length);
      const phase = Math.max(0, offset - head.length) % unit.length;
      const body = Buffer.alloc(phase + length, unit).subarray(phase);
      return joinBytes([
        head.subarray(Math.min(offset, head.length)),
        body,
      ]).subarray(0, length);
    },
  };
}

function wav(ms: number): LongFile {
  const frames = ms * FRAMES_PER_MS;
  const format = {
    encoding: 'f32le',
    channels: 2,
    sampleRate: 48_000,
  } as const;
  return longFile(wavHeader(format, frames * 8), new Uint8Array(8), frames);
}

/** 11 GB, so the 32-bit sizes are of no use. */
function wavPast4GB(ms: number): LongFile {
  const frames = ms * 192;
  const format = {
    encoding: 'f32le',
    channels: 2,
    sampleRate: 192_000,
  } as const;
  return longFile(wavHeader(format, frames * 8), new Uint8Array(8), frames);
}

function rf64(ms: number): LongFile {
  const frames = ms * 192;
  let head = loadFixture('s16-rf64.wav');
  head = overwritten(head, after('fmt ', head) + 8, littleEndian(192_000, 4));
  head = overwritten(
    head,
    after('ds64', head) + 12,
    littleEndian(frames * 4, 8),
  );
  const trailingFrames = 1000;
  return longFile(
    head.subarray(0, after('data', head) + 4),
    new Uint8Array(4),
    frames + trailingFrames,
  );
}

function aiff(ms: number): LongFile {
  const frames = ms * FRAMES_PER_MS;
  const format = {
    encoding: 's24be',
    channels: 2,
    sampleRate: 48_000,
  } as const;
  return longFile(aiffHeader(format, frames * 6), new Uint8Array(6), frames);
}

function mp3(ms: number): LongFile {
  const packet = overwritten(new Uint8Array(192), 0, [0xff, 0xfb, 0x54, 0]);
  const frames = LAME_DELAY_FRAMES + ms * FRAMES_PER_MS;
  const count = Math.ceil(frames / 1152) + 1;
  const tag = encoderTagFor(packet, count, count * 1152 - frames);
  return longFile(tag, packet, count);
}

function m4a(ms: number): LongFile {
  const packet = new Uint8Array(300);
  const count = Math.ceil((ms * FRAMES_PER_MS) / 1024) + 1;
  let head = loadFixture('moov-first.m4a');
  head = overwritten(head, after('elst', head) + 8, bigEndian(ms, 4));
  head = overwritten(head, after('stsc', head) + 12, bigEndian(count, 4));
  head = overwritten(
    head,
    after('stsz', head) + 4,
    bigEndian(packet.length, 4),
  );
  head = overwritten(head, after('stsz', head) + 8, bigEndian(count, 4));
  return longFile(head.subarray(0, after('mdat', head)), packet, count);
}

describe.each(Object.entries({ wav, wavPast4GB, rf64, aiff, mp3, m4a }))(
  '%s',
  (_, make) => {
    test('7,200,000 ms is accepted, with a small index and no large read', async () => {
      const file = make(TWO_HOURS_MS);
      const index = await indexAudio(file, 'song');
      expect(index.durationMs).toBe(TWO_HOURS_MS);
      expect(JSON.stringify(index).length).toBeLessThan(30_000);
      expect(Math.max(...file.reads)).toBeLessThan(200_000);
    });

    test('one millisecond more is refused', async () => {
      await expect(indexAudio(make(TWO_HOURS_MS + 1), 'song')).rejects.toThrow(
        TOO_LONG,
      );
    });

    test('a seek to the end takes a few small reads', async () => {
      const file = make(TWO_HOURS_MS);
      const index = await indexAudio(file, 'song');
      const frames = {
        start: index.frameCount - 12_000,
        end: index.frameCount,
      };
      file.reads.length = 0;
      const slice = await cutSlice(
        await openSource(file, 'song'),
        index,
        frames,
        1,
      );
      expect(slice.frames.start).toBeLessThanOrEqual(frames.start);
      expect(slice.frames.end).toBeGreaterThanOrEqual(frames.end);
      expect(file.reads.length).toBeLessThanOrEqual(4);
      expect(Math.max(...file.reads)).toBeLessThan(200_000);
    });
  },
);

test('a 20-hour MP3 is read only a little past the limit', async () => {
  const file = mp3(10 * TWO_HOURS_MS);
  await expect(indexAudio(file, 'song')).rejects.toThrow(TOO_LONG);
  expect(file.reads.reduce((sum, length) => sum + length)).toBeLessThan(
    65_000_000,
  );
});

test('a gigabyte that is not audio is refused after a megabyte', async () => {
  const file = longFile(
    new Uint8Array(0),
    joinBytes([ascii('not audio ')]),
    100_000_000,
  );
  await expect(indexAudio(file, 'song')).rejects.toThrow(
    "This file couldn't be read.",
  );
  expect(file.reads.reduce((sum, length) => sum + length)).toBeLessThan(
    1_200_000,
  );
});

test.each([
  [3999, false],
  [4000, true],
  [384_000, true],
  [384_001, false],
])('a rate of %d Hz is accepted: %s', async (sampleRate, isAccepted) => {
  const head = wavHeader({ encoding: 'u8', channels: 1, sampleRate }, 100);
  const outcome = indexAudio(longFile(head, new Uint8Array(1), 100), 'song');
  expect(await outcome.then(Boolean, () => false)).toBe(isAccepted);
});
