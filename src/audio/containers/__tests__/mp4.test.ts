import { WRAPPER_FIXTURES } from '../../../../test/fixtures/catalogue';
import { loadFixture } from '../../../../test/fixtures/load';
import {
  after,
  indexOf,
  overwritten,
  sliceOf,
} from '../../../../test/fixtures/open';
import { ascii, bigEndian, joinBytes, uintBE } from '../bytes';
import { box, wrapMp4 } from '../mp4/wrapMp4';

const aac = loadFixture('aac.m4a');

/** Swaps the box that ends `path` for `replacement`, in a file whose movie comes last. */
function withBox(
  file: Uint8Array,
  path: string,
  replacement: Uint8Array,
): Uint8Array {
  const starts = path.split('/').map(type => after(type, file) - 8);
  const start = starts[starts.length - 1];
  const size = uintBE(file, start, 4);
  const result = joinBytes([
    file.subarray(0, start),
    replacement,
    file.subarray(start + size),
  ]);
  for (const parent of starts.slice(0, -1)) {
    result.set(
      bigEndian(uintBE(file, parent, 4) + replacement.length - size, 4),
      parent,
    );
  }
  return result;
}

function fromBits(text: string): Uint8Array {
  const bytes = text.replace(/ /g, '').match(/.{1,8}/g) ?? [];
  return Uint8Array.from(bytes, bits => parseInt(bits.padEnd(8, '0'), 2));
}

/** The wrapper claims 8 kHz mono, which no test expects. */
function aacFile(config: string, packets: Uint8Array[]): Uint8Array {
  const codecConfig = Array.from(fromBits(config));
  return wrapMp4(
    {
      codec: 'aac',
      codecConfig,
      channels: 1,
      sampleRate: 8000,
      framesPerPacket: 1024,
    },
    packets.map(packet => packet.length),
    packets,
  );
}

test.each(WRAPPER_FIXTURES)(
  '$name gives the same slices as a plain M4A',
  async ({ name }) => {
    const plain = loadFixture('moov-first.m4a');
    const mediaData = (file: Uint8Array): Buffer =>
      Buffer.from(file.subarray(after('mdat', file)));
    const { file } = await sliceOf(loadFixture(name));
    expect(mediaData(file).equals(mediaData(plain))).toBe(true);

    for (const packet of [100, 510, 514, 530]) {
      const frames = [packet * 1024, (packet + 5) * 1024];
      expect(await sliceOf(loadFixture(name), ...frames)).toEqual(
        await sliceOf(plain, ...frames),
      );
    }
  },
);

test('reads 64-bit box sizes and chunk offsets', async () => {
  const dataAt = after('mdat', aac);
  const longHeader = [
    ...bigEndian(1, 4),
    ...ascii('mdat'),
    ...bigEndian(uintBE(aac, dataAt - 8, 4) + 8, 8),
  ];
  const wide = withBox(
    overwritten(aac, dataAt - 16, longHeader),
    'moov/trak/mdia/minf/stbl/stco',
    box('co64', bigEndian(1, 8), bigEndian(dataAt, 8)),
  );
  expect(await sliceOf(wide)).toEqual(await sliceOf(aac));
});

describe('trimming', () => {
  function withEdits(...edits: [ms: number, start: number][]): Uint8Array {
    const rows = edits.flatMap(([ms, start]) => [ms, start >>> 0, 0x1_0000]);
    const list = box(
      'elst',
      ...[0, edits.length, ...rows].map(value => bigEndian(value, 4)),
    );
    return withBox(aac, 'moov/trak/edts/elst', list);
  }

  test.each([
    ['an edit', withEdits([500, 4410]), 4410, 22_050],
    ['an edit after a pause', withEdits([80, -1], [500, 4410]), 4410, 22_050],
    ['an edit of unknown length', withEdits([0, 1024]), 1024, 44 * 1024],
    ['no edit', withEdits(), 0, 45 * 1024],
  ])('follows %s', async (_, bytes, delayFrames, frameCount) => {
    expect(await indexOf(bytes)).toMatchObject({ delayFrames, frameCount });
  });

  test("follows iTunes's gapless tag when there is no edit", async () => {
    const tag = box(
      '----',
      box('mean', ascii('\0\0\0\0com.apple.iTunes')),
      box('name', ascii('\0\0\0\0iTunSMPB')),
      box(
        'data',
        bigEndian(1, 4),
        ascii('\0\0\0\0 00000000 00000840 00000BC0 000000000000A000 00000000'),
      ),
    );
    const bytes = withBox(withEdits(), 'moov/udta/meta/ilst', box('ilst', tag));
    expect(await indexOf(bytes)).toMatchObject({
      delayFrames: 2112,
      frameCount: 0xa000,
    });
  });
});

describe('AAC', () => {
  const CHANNEL_DATA = `000 ${'0010'.repeat(30)}`;
  const SBR = '110 0011 1101 00000000 00000000 0000';
  const LONG_SBR = `110 1111 00000110 1110 ${'0'.repeat(156)}`;
  const PADDING = '110 0010 0001 0000 10100101';
  const packet = (fills = ''): Uint8Array =>
    fromBits(`${CHANNEL_DATA} ${fills} 111`);

  const STEREO_22K = '00010 0111 0010 000';
  const MONO_22K = '00010 0111 0001 000';
  const EXTENSION = '01010110111 00101';

  test.each([
    ['plain', MONO_22K, '', 22_050, 1, 1024],
    ['plain and padded', MONO_22K, PADDING, 22_050, 1, 1024],
    ['with short packets', '00010 0011 0010 100', '', 48_000, 2, 960],
    ['with low delay', '11111 000111 0011 0001 100 00', '', 48_000, 1, 480],
    ['HE v1, told only by its packets', STEREO_22K, SBR, 44_100, 2, 2048],
    [
      'HE v1 with long, padded data',
      STEREO_22K,
      LONG_SBR + PADDING,
      44_100,
      2,
      2048,
    ],
    ['HE v2, told only by its packets', MONO_22K, SBR, 44_100, 2, 2048],
    [
      'HE v1, declared first',
      '00101 0111 0010 0100 00010 000',
      '',
      44_100,
      2,
      2048,
    ],
    [
      'HE v2, declared first',
      '11101 0111 0001 0100 00010 000',
      '',
      44_100,
      2,
      2048,
    ],
    [
      'HE v1, declared last',
      `${STEREO_22K} ${EXTENSION} 1 0100`,
      '',
      44_100,
      2,
      2048,
    ],
    [
      'HE v1, declared mono',
      `${MONO_22K} ${EXTENSION} 1 0100 10101001000 0`,
      '',
      44_100,
      1,
      2048,
    ],
    ['declared plain', `${MONO_22K} ${EXTENSION} 0`, SBR, 22_050, 1, 1024],
  ])(
    '%s has its true rate and channels',
    async (_, config, fills, sampleRate, channels, frames) => {
      const index = await indexOf(
        aacFile(config, Array(10).fill(packet(fills))),
      );
      expect(index).toMatchObject({
        sampleRate,
        channels,
        frameCount: 10 * frames,
      });
    },
  );

  test("drops the set-up packet and the empty last one of Android's recorders", async () => {
    const packets = [packet(), packet(PADDING), packet()];
    const recorded = aacFile(MONO_22K, [
      fromBits(MONO_22K),
      ...packets,
      new Uint8Array(0),
    ]);
    expect(await sliceOf(recorded)).toEqual(
      await sliceOf(aacFile(MONO_22K, packets)),
    );
  });
});
