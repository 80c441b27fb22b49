import fc from 'fast-check';
import { MP3_FIXTURES } from '../../../../test/fixtures/catalogue';
import { loadFixture } from '../../../../test/fixtures/load';
import {
  after,
  indexOf,
  inserted,
  overwritten,
  sliceOf,
} from '../../../../test/fixtures/open';
import { ascii, bitsAt, joinBytes } from '../bytes';
import {
  headerAt,
  reachBitsOf,
  sideInfoBytesOf,
  streamOf,
} from '../mp3/header';
import { findPackets, findRun } from '../mp3/packets';

const [junk] = fc.sample(
  fc.uint8Array({ minLength: 20_000, maxLength: 20_000 }),
  { seed: 1, numRuns: 1 },
);

function packetsOf(bytes: Uint8Array): Uint8Array[] {
  const stream = streamOf(headerAt(bytes, findRun(bytes, 0, bytes.length)));
  const { starts, sizes } = findPackets(bytes, bytes.length, stream, false);
  return starts.map((start, i) => bytes.subarray(start, start + sizes[i]));
}

/** What a decoder has to go on for each packet: side information, reservoir and payload. */
function decoderInputs(bytes: Uint8Array): string[] {
  let behind: Uint8Array = new Uint8Array(0);
  return packetsOf(bytes).map(packet => {
    const header = headerAt(packet, 0);
    const reservoir = behind.subarray(
      behind.length - bitsAt(packet, 32, reachBitsOf(header)),
    );
    behind = joinBytes([
      behind.subarray(-511),
      packet.subarray(4 + sideInfoBytesOf(header)),
    ]);
    return Buffer.concat([reservoir, packet]).toString('hex');
  });
}

const plain = loadFixture('vbr-no-xing.mp3');
const packets = packetsOf(plain);
const middle = packets[15].byteOffset;

function id3(body: Uint8Array): Uint8Array {
  const size = [21, 14, 7, 0].map(shift => (body.length >> shift) & 127);
  return joinBytes([ascii('ID3'), [4, 0, 0], size, body]);
}

test.each([
  [
    'a tag that holds another MP3',
    joinBytes([id3(loadFixture('mpeg2.mp3')), plain]),
  ],
  [
    'two tags and padding',
    joinBytes([id3(junk), id3(junk), new Uint8Array(999), plain]),
  ],
  ['junk at the start', joinBytes([...Array(7).fill(junk), plain])],
  [
    'a WAV header',
    joinBytes([
      overwritten(loadFixture('s16-streamed.wav'), 20, [0x55]).subarray(0, 44),
      plain,
    ]),
  ],
  ['an ID3v1 tag', joinBytes([plain, ascii('TAG'.padEnd(128))])],
  [
    'an APE tag with a cover',
    joinBytes([plain, ascii('APETAGEX'), junk, ascii('APETAGEX')]),
  ],
  ['a tag in the middle', inserted(plain, middle, id3(junk))],
  [
    'a tag that ends at a block of the scan',
    inserted(plain, middle, id3(new Uint8Array(131_060 - middle))),
  ],
  ['half a packet at the end', joinBytes([plain, packets[3].subarray(0, 60)])],
])('%s changes nothing', async (_, bytes) => {
  expect(await sliceOf(bytes)).toEqual(await sliceOf(plain));
});

test.each(MP3_FIXTURES)(
  'any slice of $name gives the decoder what the file does',
  async ({ name, lagFrames }) => {
    const bytes = loadFixture(name);
    const whole = decoderInputs(bytes).slice(lagFrames > 0 ? 0 : 1);
    const { frameCount, sampleRate } = await indexOf(bytes);
    const packetFrames = sampleRate < 32_000 ? 576 : 1152;
    for (let frame = 4000; frame < frameCount; frame += 3001) {
      const { file, frames } = await sliceOf(bytes, frame, frame + 2000);
      expect(decoderInputs(file).slice(1)).toEqual(
        whole.slice(frames.start / packetFrames + 1, frames.end / packetFrames),
      );
    }
  },
);

test.each([
  ['junk inside a packet', inserted(plain, middle + 9, junk), 0],
  [
    'a hole',
    joinBytes([plain.subarray(0, middle + 50), plain.subarray(middle + 90)]),
    1,
  ],
  ['a start cut off', plain.subarray(packets[5].byteOffset + 1), 6],
])(
  'after %s, packets are either intact or silent',
  async (_, bytes, lostPackets) => {
    const { file, frames } = await sliceOf(bytes);
    const lead = -frames.start / 1152;
    const intact = new Set(decoderInputs(plain));
    const inputs = decoderInputs(file).slice(lead);
    const changed = packetsOf(file)
      .slice(lead)
      .filter((_packet, i) => !intact.has(inputs[i]));

    expect(inputs).toHaveLength(packets.length - lostPackets);
    expect(changed.length).toBeGreaterThan(0);
    expect(changed.length).toBeLessThanOrEqual(6);
    for (const packet of changed) {
      expect(packet.subarray(6, 21)).toEqual(new Uint8Array(15));
    }
  },
);

describe("the encoder's tag", () => {
  const tagged = loadFixture('vbr.mp3');
  const tagAt = after('Xing', tagged) - 4;
  const decodedFrames = (packetsOf(tagged).length - 1) * 1152;

  test('trims the delay and the padding', async () => {
    expect(await indexOf(tagged)).toMatchObject({
      delayFrames: 1105,
      frameCount: 4 * 48_000,
    });
  });

  test.each([
    ['VBRI', overwritten(tagged, tagAt, 'VBRI')],
    ['Xing from an unknown encoder', overwritten(tagged, tagAt + 120, 'Who?')],
  ])('is no audio, and trims nothing, when it is %s', async (_, bytes) => {
    expect(await indexOf(bytes)).toMatchObject({
      delayFrames: 0,
      frameCount: decodedFrames,
    });
  });

  test('does not hide a second file joined on', async () => {
    const { frameCount } = await indexOf(joinBytes([tagged, tagged]));
    expect(frameCount).toBe(2 * decodedFrames + 1152 - 1105);
  });
});
