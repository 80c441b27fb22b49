/**
 * Finds packets among tags, cover art and damage. The index and the slicer both
 * walk with `findPackets`, so they always count the same ones.
 */
import { headerAt, MAX_PACKET_BYTES, packetBytesOf, streamOf } from './header';

/** Four bytes can pass for a header by chance; this many in a row cannot. */
const PACKETS_TO_TRUST = 4;

/** Read this much past `limit`, unless the file ends first. */
export const LOOK_AHEAD_BYTES = PACKETS_TO_TRUST * MAX_PACKET_BYTES;

export type Walk = {
  starts: number[];
  /** Where to go on from. */
  next: number;
  /** Whether a packet ended at `next`. */
  inStep: boolean;
};

/** Where the first run of packets starts, or `limit` when none does before it. */
export function findRun(
  bytes: Uint8Array,
  from: number,
  limit: number,
): number {
  for (let at = from; at < limit; at++) {
    if (bytes[at] === 0xff && bytes[at + 1] !== 0xff && startsRun(bytes, at)) {
      return at;
    }
  }
  return limit;
}

function startsRun(bytes: Uint8Array, start: number): boolean {
  const stream = streamOf(headerAt(bytes, start));
  let at = start;
  for (let seen = 0; seen < PACKETS_TO_TRUST && at < bytes.length; seen++) {
    const size = wholePacketBytes(bytes, at, stream);
    if (size === 0) {
      return false;
    }
    at += size;
  }
  return true;
}

function wholePacketBytes(
  bytes: Uint8Array,
  at: number,
  stream: number,
): number {
  const header = headerAt(bytes, at);
  const size = streamOf(header) === stream ? packetBytesOf(header) : 0;
  return at + size <= bytes.length ? size : 0;
}

/** The whole packets of `stream` that start before `limit`. */
export function findPackets(
  bytes: Uint8Array,
  limit: number,
  stream: number,
  startsInStep: boolean,
): Walk {
  const starts = [];
  let inStep = startsInStep;
  let at = inStep ? 0 : findRun(bytes, 0, limit);
  while (at < limit) {
    const size = wholePacketBytes(bytes, at, stream);
    inStep = size > 0;
    if (inStep) {
      starts.push(at);
      at += size;
    } else {
      at = findRun(bytes, at + 1, limit);
    }
  }
  return { starts, next: at, inStep };
}
