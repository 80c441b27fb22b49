import * as v from 'valibot';
import { PLAYABLE_FIXTURES } from '../../../test/fixtures/catalogue';
import { loadFixture } from '../../../test/fixtures/load';
import { after, indexOf, overwritten } from '../../../test/fixtures/open';
import { audioIndexSchema } from '../audioIndex';
import { ascii, joinBytes } from '../containers/bytes';
import { wavHeader } from '../containers/wavHeader';

const UNREADABLE = "This file couldn't be read.";
const PROTECTED = "This file is copy-protected, so it can't be opened.";
const SURROUND = 'Mono and stereo recordings are supported.';

describe.each(PLAYABLE_FIXTURES)(
  '$name',
  ({ name, seconds, sampleRate, channels, lagFrames }) => {
    test('has the rate, channels and length that went in', async () => {
      const index = await indexOf(loadFixture(name));
      expect(index).toMatchObject({ sampleRate, channels });
      const padding =
        index.frameCount - lagFrames - Math.round(seconds * sampleRate);
      const declaresItsLength = !/fragment|no-xing/.test(name);
      expect(padding).toBeGreaterThanOrEqual(0);
      expect(padding).toBeLessThanOrEqual(declaresItsLength ? 0 : 1152);
    });

    test('has an index that survives storage', async () => {
      const index = await indexOf(loadFixture(name));
      expect(
        v.parse(audioIndexSchema, JSON.parse(JSON.stringify(index))),
      ).toEqual(index);
    });
  },
);

test.each([
  ['s16-rf64.wav', 'wav'],
  ['sowt.aifc', 'aiff'],
  ['vbr-no-xing.mp3', 'mp3'],
  ['video.mov', 'm4a'],
])('knows %s for %s without its name', async (name, format) => {
  expect(await indexOf(loadFixture(name))).toMatchObject({ format });
});

test.each([
  's16-bwf.wav',
  's16-rf64.wav',
  's24.aiff',
  'mpeg2.mp3',
  'moov-first.m4a',
  'fragments.m4a',
  'one-fragment.m4a',
])('gives the part that is there when %s is cut in half', async name => {
  const bytes = loadFixture(name);
  const half = await indexOf(bytes.subarray(0, bytes.length >> 1));
  const share = half.frameCount / (await indexOf(bytes)).frameCount;
  expect(share).toBeGreaterThan(0.3);
  expect(share).toBeLessThan(0.6);
});

test.each([
  ['six-channels.wav', SURROUND],
  ['six-channels.aiff', SURROUND],
  ['six-channels.m4a', SURROUND],
  ['four-channels.m4a', SURROUND],
  ['protected.m4a', PROTECTED],
  ['ac3.mp4', UNREADABLE],
  ['adpcm.wav', UNREADABLE],
  ['lossless.flac', UNREADABLE],
])('refuses %s with "%s"', async (name, message) => {
  await expect(indexOf(loadFixture(name))).rejects.toThrow(message);
});

const aac = loadFixture('aac.m4a');

test.each([
  [
    'a WAV with only tags',
    joinBytes([
      wavHeader({ encoding: 'u8', channels: 1, sampleRate: 8000 }, 0),
      ascii('LIST\x04\0\0\0INFO'),
    ]),
    UNREADABLE,
  ],
  ['an empty file', new Uint8Array(0), UNREADABLE],
  ['text', joinBytes([ascii('G C D Em\n'.repeat(500))]), UNREADABLE],
  ['erased flash memory', new Uint8Array(300_000).fill(0xff), UNREADABLE],
  [
    'a tag with no audio',
    loadFixture('cbr-cover.mp3').subarray(0, 400),
    UNREADABLE,
  ],
  [
    'a WAV with no samples',
    loadFixture('s16-streamed.wav').subarray(0, 44),
    UNREADABLE,
  ],
  [
    'an M4A that was never closed',
    aac.subarray(0, after('moov', aac) - 8),
    UNREADABLE,
  ],
  [
    'a silent film',
    overwritten(aac, after('soun', aac) - 4, 'vide'),
    UNREADABLE,
  ],
  [
    'a FairPlay song',
    overwritten(aac, after('mp4a', aac) - 4, 'drms'),
    PROTECTED,
  ],
])('refuses %s', async (_, bytes, message) => {
  await expect(indexOf(bytes)).rejects.toThrow(message);
});
