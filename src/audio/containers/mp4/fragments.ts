/** The packets of a fragmented MP4, where each `moof` box lists a few runs of them. */
import type { Cursor, Fragments } from '../../audioIndex';
import { assertReadable } from '../../errors';
import { uintBE } from '../bytes';
import type { ByteSource } from '../source';
import type { Range } from '../types';
import {
  boxAt,
  childrenOf,
  findBox,
  readBody,
  readFieldAfterDates,
} from './boxes';
import type { Packets } from './types';

/** Flag bits, most of which announce an optional field. */
const TRACK_FLAGS = {
  base: 0x1,
  description: 0x2,
  duration: 0x8,
  size: 0x10,
  baseIsFragment: 0x2_0000,
};
const RUN_FLAGS = {
  offset: 0x1,
  firstFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  flags: 0x400,
  shift: 0x800,
};

type Run = {
  count: number;
  /** Null when it follows on from the run before. */
  dataOffset: number | null;
  defaultSize: number;
  sizes: { offset: number; stride: number } | null;
};

export async function findFragments(
  source: ByteSource,
  movie: Range,
  track: Range,
): Promise<Fragments | null> {
  const extension = await findBox(source, movie, 'mvex');
  if (!extension) {
    return null;
  }
  const trackId = await readFieldAfterDates(source, track, 'tkhd');
  let defaultSize = 0;
  for (const box of await childrenOf(source, extension)) {
    const body = await readBody(source, box);
    if (box.type === 'trex' && uintBE(body, 4, 4) === trackId) {
      defaultSize = uintBE(body, 16, 4);
    }
  }
  return { firstOffset: movie.end, trackId, defaultSize };
}

export async function readFragmentPackets(
  source: ByteSource,
  fragments: Fragments,
  cursor: Cursor,
  count: number,
): Promise<Packets> {
  const offsets = [];
  const sizes: number[] = [];
  let [, boxOffset, runIndex, place, offset] = cursor;
  while (sizes.length < count) {
    const box = await boxAt(source, boxOffset, source.size);
    if (!box || box.end === source.size) {
      break;
    }
    const runs =
      box.type === 'moof'
        ? await readRuns(source, fragments, box, boxOffset)
        : [];
    while (runIndex < runs.length && sizes.length < count) {
      const run = runs[runIndex];
      const taken = Math.min(run.count - place, count - sizes.length);
      offset = place === 0 ? (run.dataOffset ?? offset) : offset;
      for (const size of await readSizes(source, run, place, taken)) {
        offsets.push(offset);
        sizes.push(size);
        offset += size;
      }
      place += taken;
      if (place === run.count) {
        runIndex++;
        place = 0;
      }
    }
    if (runIndex >= runs.length) {
      boxOffset = box.end;
      runIndex = 0;
    }
  }
  return {
    offsets,
    sizes,
    next: [cursor[0] + sizes.length, boxOffset, runIndex, place, offset],
  };
}

async function readRuns(
  source: ByteSource,
  fragments: Fragments,
  fragment: Range,
  fragmentOffset: number,
): Promise<Run[]> {
  const runs = [];
  const tracks = (await childrenOf(source, fragment)).filter(
    box => box.type === 'traf',
  );
  for (const track of tracks) {
    const children = await childrenOf(source, track);
    const headerBox = children.find(box => box.type === 'tfhd');
    assertReadable(headerBox);
    const header = await readBody(source, headerBox);
    if (uintBE(header, 4, 4) !== fragments.trackId) {
      continue;
    }
    const { base, description, duration, size, baseIsFragment } = TRACK_FLAGS;
    const flags = uintBE(header, 1, 3);
    // Otherwise its data follows another track's, which is not walked.
    assertReadable(track === tracks[0] || flags & (base | baseIsFragment));
    const baseOffset = flags & base ? uintBE(header, 8, 8) : fragmentOffset;
    const sizeAt =
      (flags & base ? 16 : 8) + fieldBytes(flags, description, duration);
    const defaultSize =
      flags & size ? uintBE(header, sizeAt, 4) : fragments.defaultSize;

    const boxes = children.filter(box => box.type === 'trun');
    for (const box of boxes) {
      const run = parseRun(await readBody(source, box), box, baseOffset);
      const dataOffset =
        run.dataOffset ?? (box === boxes[0] ? baseOffset : null);
      runs.push({ ...run, dataOffset, defaultSize });
    }
  }
  return runs;
}

function parseRun(
  body: Uint8Array,
  box: Range,
  baseOffset: number,
): Omit<Run, 'defaultSize'> {
  const { offset, firstFlags, duration, size, shift } = RUN_FLAGS;
  const flags = uintBE(body, 1, 3);
  const count = uintBE(body, 4, 4);
  const dataOffset =
    flags & offset ? baseOffset + (uintBE(body, 8, 4) | 0) : null;
  const rowsOffset = box.start + 8 + fieldBytes(flags, offset, firstFlags);
  const stride = fieldBytes(flags, duration, size, RUN_FLAGS.flags, shift);
  assertReadable(
    rowsOffset + count * stride <= box.end && (dataOffset ?? 0) >= 0,
  );
  return {
    count,
    dataOffset,
    sizes:
      flags & size
        ? { offset: rowsOffset + fieldBytes(flags, duration), stride }
        : null,
  };
}

/** The room taken by those of the four-byte `fields` that are present. */
function fieldBytes(flags: number, ...fields: number[]): number {
  return 4 * fields.filter(field => flags & field).length;
}

async function readSizes(
  source: ByteSource,
  run: Run,
  from: number,
  count: number,
): Promise<number[]> {
  if (!run.sizes) {
    return Array(count).fill(run.defaultSize);
  }
  const { offset, stride } = run.sizes;
  const rows = await source.read(offset + from * stride, count * stride);
  return Array.from({ length: count }, (_, i) => uintBE(rows, i * stride, 4));
}
