import type { Mp3Layout } from '../../audioIndex';
import { assertReadable } from '../../errors';
import { joinBytes } from '../bytes';
import { mergeRanges } from '../ranges';
import type { ByteSource } from '../source';
import type { Range, Slice } from '../types';
import { headerAt, streamOf } from './header';
import {
  findPackets,
  LOOK_AHEAD_BYTES,
  PACKETS_PER_SEEK_POINT,
  tornPackets,
} from './packets';
import { silenceBrokenPackets, standInFor } from './reservoir';

/** The furthest that data can reach back: 255 bytes at 3 a packet (8 kbit/s). */
const MAX_REACH_PACKETS = 85;

/** The first packet, and any numbered below zero, are silence. */
export async function sliceMp3(
  source: ByteSource,
  { seekTable, framesPerPacket }: Mp3Layout,
  { start, end }: Range,
): Promise<Slice> {
  const point = Math.floor(
    Math.max(0, start - MAX_REACH_PACKETS) / PACKETS_PER_SEEK_POINT,
  );
  const first = point * PACKETS_PER_SEEK_POINT;
  const { packets, sizes } = await readMendedPackets(
    source,
    {
      start: seekTable[point],
      end: seekTable[Math.ceil(end / PACKETS_PER_SEEK_POINT)],
    },
    end - first,
  );

  const silentCount = Math.max(1, -start);
  const earlierSizes = sizes.slice(0, start + silentCount - first);
  const earlierBytes = earlierSizes.reduce((sum, size) => sum + size, 0);
  const silent = standInFor(
    packets.subarray(0, earlierBytes),
    earlierSizes,
    headerAt(packets, 0),
  );
  return {
    file: joinBytes([
      ...Array(silentCount).fill(silent),
      packets.subarray(earlierBytes),
    ]),
    frames: { start: start * framesPerPacket, end: end * framesPerPacket },
  };
}

/** The first `count` packets that start in `range`, back to back and all decodable. */
async function readMendedPackets(
  source: ByteSource,
  range: Range,
  count: number,
): Promise<{ packets: Uint8Array; sizes: number[] }> {
  const limit = range.end - range.start;
  const bytes = await source.read(range.start, limit + LOOK_AHEAD_BYTES);
  const walk = findPackets(bytes, limit, streamOf(headerAt(bytes, 0)), true);
  const starts = walk.starts.slice(0, count);
  const sizes = walk.sizes.slice(0, count);
  assertReadable(starts[0] === 0 && starts.length === count);

  const packets = joinBytes(
    mergeRanges(starts, sizes).map(run => bytes.subarray(run.start, run.end)),
  );
  silenceBrokenPackets(packets, sizes, tornPackets(bytes, starts, sizes));
  return { packets, sizes };
}
