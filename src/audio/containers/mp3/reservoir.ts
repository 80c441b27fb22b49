/**
 * A packet's data may start up to 511 bytes back, in what earlier packets left
 * unused: the bit reservoir. When it is not there, one decoder gives silence,
 * another drops the packet and a third fails. So no slice leaves that to them.
 */
import { bigEndian, joinBytes } from '../bytes';
import {
  channelsOf,
  framesPerPacketOf,
  headerAt,
  packetBytesOf,
  reachBitsOf,
  roomiestHeader,
  sideInfoBytesOf,
  sideInfoStartOf,
} from './header';

const FRAMES_PER_GRANULE = 576;
const DATA_LENGTH_BITS = 12;

/**
 * In place, silences each packet that is `torn` (by number) or whose data is
 * missing, as it is after damage and where a file was cut or spliced.
 */
export function silenceBrokenPackets(
  packets: Uint8Array,
  sizes: number[],
  torn: Set<number>,
): void {
  const stream = headerAt(packets, 0);
  const sideInfoBytes = sideInfoBytesOf(stream);
  const reachBits = reachBitsOf(stream);
  const lengthFields = dataLengthFields(stream);
  let unused = 0;
  for (let i = 0, at = 0; i < sizes.length; at += sizes[i++]) {
    const sideInfo = at + sideInfoStartOf(headerAt(packets, at));
    const payloadBytes = at + sizes[i] - sideInfo - sideInfoBytes;
    const reach = fieldAt(packets, sideInfo * 8, reachBits);
    let dataBits = 0;
    for (let field = 0; field < lengthFields.length; field++) {
      dataBits += fieldAt(
        packets,
        sideInfo * 8 + lengthFields[field],
        DATA_LENGTH_BITS,
      );
    }
    const left = reach + payloadBytes - ((dataBits + 7) >> 3);
    if (reach <= unused && left >= 0 && !torn.has(i)) {
      unused = left;
      continue;
    }
    // A silent packet still reaches back, to pass good bytes on.
    const passed = Math.min(unused, maxReachBytes(stream));
    packets.fill(0, sideInfo, sideInfo + sideInfoBytes);
    packets.set(bigEndian(passed << (16 - reachBits), 2), sideInfo);
    unused = torn.has(i) ? 0 : passed + payloadBytes;
  }
}

/** One silent packet that leaves the reservoir as all of `packets` would. */
export function standInFor(
  packets: Uint8Array,
  sizes: number[],
  stream: number,
): Uint8Array {
  const payloads = [];
  let needed = maxReachBytes(stream);
  for (
    let i = sizes.length - 1, end = packets.length;
    i >= 0 && needed > 0;
    end -= sizes[i--]
  ) {
    const start = end - sizes[i];
    const payload =
      start +
      sideInfoStartOf(headerAt(packets, start)) +
      sideInfoBytesOf(stream);
    payloads.unshift(packets.subarray(Math.max(payload, end - needed), end));
    needed -= payloads[0].length;
  }
  const reservoir = joinBytes(payloads);
  const header = roomiestHeader(stream);
  const packet = new Uint8Array(packetBytesOf(header));
  packet.set(bigEndian(header >>> 0, 4));
  packet.set(reservoir, packet.length - reservoir.length);
  return packet;
}

function maxReachBytes(header: number): number {
  return 2 ** reachBitsOf(header) - 1;
}

/** Side information ends in a block for each granule and channel, led by its data length. */
function dataLengthFields(header: number): number[] {
  const granules = framesPerPacketOf(header) / FRAMES_PER_GRANULE;
  const blockBits = granules === 2 ? 59 : 63;
  return Array.from(
    { length: granules * channelsOf(header) },
    (_, block) => sideInfoBytesOf(header) * 8 - (block + 1) * blockBits,
  );
}

/** Up to 16 bits. It runs five times a packet, so it neither loops nor checks. */
function fieldAt(bytes: Uint8Array, bit: number, count: number): number {
  const at = bit >> 3;
  const window = (bytes[at] << 16) | (bytes[at + 1] << 8) | bytes[at + 2];
  return (window >> (24 - (bit & 7) - count)) & ((1 << count) - 1);
}
