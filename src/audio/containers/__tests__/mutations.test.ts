/** Whatever is done to a file, it is refused or read: no crash, hang or huge allocation. */
import fc from 'fast-check';
import * as v from 'valibot';
import { PLAYABLE_FIXTURES } from '../../../../test/fixtures/catalogue';
import { loadFixture } from '../../../../test/fixtures/load';
import { audioIndexSchema } from '../../audioIndex';
import { AudioRejectedError } from '../../errors';
import { indexAudio } from '../../indexAudio';
import { bigEndian } from '../bytes';
import { cutSlice } from '../cutSlice';
import { openSource, type ReadableFiles } from '../source';

const SEED = 20_270_107;
const RUNS = 1000;
const MAX_READS = 500;
const SLICE_FRAMES = 4000;
const SLICE_HEADER_BYTES = 8000;

/** Mutations land just after these, where the lengths and counts are. */
const LANDMARKS =
  /RIFF|RF64|ds64|fmt |data|FORM|COMM|SSND|ID3|Xing|Info|Lav[cf]|\xff[\xe3\xf3\xfb]|moo[vf]|tra[kf]|m[vd]hd|elst|st(sd|sc|sz|co)|mp4a|alac|esds|tfhd|trun|trex|mdat/g;

const patches = fc.oneof(
  fc.array(fc.nat(255), { minLength: 1, maxLength: 4 }),
  fc
    .constantFrom(0, 1, 7, 0xffff, 0x7fff_ffff, 0xffff_ffff)
    .map(value => bigEndian(value, 4)),
);

function mutantsOf(name: string): fc.Arbitrary<Uint8Array> {
  const original = loadFixture(name);
  const firstOfEach = new Map(
    [...Buffer.from(original).toString('latin1').matchAll(LANDMARKS)]
      .reverse()
      .map(match => [match[0], match.index]),
  );
  const distances = fc.oneof(
    fc.integer({ min: -4, max: 60 }),
    fc.integer({ min: -1, max: 6 }).map(word => word * 4),
  );
  const edit = fc.tuple(
    fc.constantFrom(...firstOfEach.values()),
    distances,
    patches,
  );
  const length = fc.option(fc.nat(original.length), {
    nil: undefined,
    freq: 2,
  });
  return fc
    .tuple(fc.array(edit, { maxLength: 4 }), length)
    .map(([edits, end]) => {
      const bytes = original.slice();
      for (const [landmark, distance, patch] of edits) {
        patch.forEach((byte, i) => (bytes[landmark + distance + i] = byte));
      }
      return bytes.subarray(0, end);
    });
}

function guardedFile(bytes: Uint8Array): ReadableFiles {
  let reads = 0;
  return {
    size: async () => bytes.length,
    async read(_, offset, length) {
      const isInside =
        Number.isInteger(offset + length) &&
        offset >= 0 &&
        offset + length <= bytes.length;
      if (!isInside || ++reads > MAX_READS) {
        throw new Error(`Read ${reads} asks for ${length} bytes at ${offset}`);
      }
      return bytes.slice(offset, offset + length);
    },
  };
}

async function readBothEnds(bytes: Uint8Array): Promise<void> {
  const file = guardedFile(bytes);
  const index = v.parse(audioIndexSchema, await indexAudio(file, 'song'));
  const source = await openSource(file, 'song');
  for (const start of [
    index.delayFrames,
    index.delayFrames + index.frameCount - 1,
  ]) {
    const slice = await cutSlice(
      source,
      index,
      { start, end: start + SLICE_FRAMES },
      1,
    );
    expect(slice.file.length).toBeLessThan(bytes.length + SLICE_HEADER_BYTES);
  }
}

test.each([
  ['WAV', /wav$/],
  ['AIFF', /aif.$/],
  ['MP3', /mp3$/],
  ['MP4', /^(?!.*fragment).*(m4a|mov)$/],
  ['fragmented MP4', /fragment/],
])('a mutated %s is refused or read', async (_, pattern) => {
  const names = PLAYABLE_FIXTURES.map(({ name }) => name).filter(name =>
    pattern.test(name),
  );
  let refused = 0;
  await fc.assert(
    fc.asyncProperty(fc.oneof(...names.map(mutantsOf)), bytes =>
      readBothEnds(bytes).catch(error => {
        if (!(error instanceof AudioRejectedError)) {
          throw error;
        }
        refused++;
      }),
    ),
    { seed: SEED, numRuns: RUNS },
  );
  expect(refused).toBeGreaterThan(RUNS / 50);
  expect(refused).toBeLessThan(RUNS * 0.9);
});
