/**
 * A packet's data may start up to 511 bytes back, in the payloads of earlier
 * packets. Decoders disagree about a packet whose data is missing: some give
 * silence and some drop it. So a slice's first packet is replaced by a silent
 * one that carries those bytes, and every decoder gives the same length.
 */
import type { Mp3Layout } from '../../audioIndex';
import { assertReadable } from '../../errors';
import { bigEndian, bitsAt, joinBytes } from '../bytes';
import { mergeRanges } from '../ranges';
import type { ByteSource } from '../source';
import type { Range, Slice } from '../types';
import {
  headerAt,
  packetBytesOf,
  reachBitsOf,
  roomiestHeader,
  sideInfoBytesOf,
  sideInfoStartOf,
  streamOf,
} from './header';
import { findPackets, LOOK_AHEAD_BYTES } from './packets';
import { PACKETS_PER_SEEK_POINT } from './parseMp3';

/** The furthest that data can reach back: 255 bytes at 3 a packet (8 kbit/s). */
const MAX_REACH_PACKETS = 85;

/** Packets numbered below zero are silence. */
export async function sliceMp3(
  source: ByteSource,
  { seekTable, framesPerPacket }: Mp3Layout,
  packets: Range,
): Promise<Slice> {
  const point = Math.floor(
    Math.max(0, packets.start - MAX_REACH_PACKETS) / PACKETS_PER_SEEK_POINT,
  );
  const endPoint = Math.ceil(packets.end / PACKETS_PER_SEEK_POINT);
  const limit = seekTable[endPoint] - seekTable[point];
  const bytes = await source.read(seekTable[point], limit + LOOK_AHEAD_BYTES);
  const header = headerAt(bytes, 0);
  const { starts } = findPackets(bytes, limit, streamOf(header), true);

  const silentCount = Math.max(1, -packets.start);
  const firstKept =
    packets.start + silentCount - point * PACKETS_PER_SEEK_POINT;
  const kept = starts.slice(
    firstKept,
    packets.end - point * PACKETS_PER_SEEK_POINT,
  );
  assertReadable(starts[0] === 0 && kept.length > 0);
  const carried = payloadBehind(bytes, starts.slice(0, firstKept), header);
  const lead = joinBytes(
    Array(silentCount).fill(silentPacket(header, carried)),
  );
  const file = joinBytes([lead, ...withoutJunk(bytes, kept)]);
  silenceOrphans(file.subarray(lead.length), carried.length);
  return {
    file,
    frames: {
      start: packets.start * framesPerPacket,
      end: packets.end * framesPerPacket,
    },
  };
}

function maxReachBytes(header: number): number {
  return 2 ** reachBitsOf(header) - 1;
}

function payloadAt(bytes: Uint8Array, start: number): Uint8Array {
  const header = headerAt(bytes, start);
  return bytes.subarray(
    start + sideInfoStartOf(header) + sideInfoBytesOf(header),
    start + packetBytesOf(header),
  );
}

/** All that the packet after `starts` could reach back for. */
function payloadBehind(
  bytes: Uint8Array,
  starts: number[],
  header: number,
): Uint8Array {
  const payloads = [];
  let size = 0;
  for (let i = starts.length - 1; i >= 0 && size < maxReachBytes(header); i--) {
    payloads.unshift(payloadAt(bytes, starts[i]));
    size += payloads[0].length;
  }
  return joinBytes(payloads).subarray(-maxReachBytes(header));
}

function silentPacket(
  streamHeader: number,
  payloadEnd: Uint8Array,
): Uint8Array {
  const header = roomiestHeader(streamHeader);
  const packet = new Uint8Array(packetBytesOf(header));
  packet.set(bigEndian(header >>> 0, 4));
  packet.set(payloadEnd, packet.length - payloadEnd.length);
  return packet;
}

/** The packets at `starts`, as one view for each unbroken run. */
function withoutJunk(bytes: Uint8Array, starts: number[]): Uint8Array[] {
  const sizes = starts.map(start => packetBytesOf(headerAt(bytes, start)));
  return mergeRanges(starts, sizes).map(run =>
    bytes.subarray(run.start, run.end),
  );
}

/**
 * A file cut out of a longer one starts with packets whose data is gone. They
 * keep their reach, which later packets rely on, and lose their sound.
 */
function silenceOrphans(packets: Uint8Array, carriedBytes: number): void {
  const furthest = maxReachBytes(headerAt(packets, 0));
  let behind = carriedBytes;
  for (let at = 0; at < packets.length && behind < furthest;) {
    const header = headerAt(packets, at);
    const start = at + sideInfoStartOf(header);
    const sideInfo = packets.subarray(start, start + sideInfoBytesOf(header));
    const reach = bitsAt(sideInfo, 0, reachBitsOf(header));
    if (reach > behind) {
      sideInfo.fill(0).set(bigEndian(reach << (16 - reachBitsOf(header)), 2));
    }
    behind += payloadAt(packets, at).length;
    at += packetBytesOf(header);
  }
}
