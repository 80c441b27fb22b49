/**
 * Finds packets among tags, cover art and damage. The index and the slicer both
 * walk with `findPackets`, so they always count the same ones.
 */
import { textAt } from '../bytes';
import { headerAt, MAX_PACKET_BYTES, packetBytesOf, streamOf } from './header';

export const PACKETS_PER_SEEK_POINT = 128;

/** Four bytes can pass for a header by chance; this many in a row cannot. */
const PACKETS_TO_TRUST = 4;

/** Read this much past `limit`, unless the file ends first. */
export const LOOK_AHEAD_BYTES = PACKETS_TO_TRUST * MAX_PACKET_BYTES;

/** Nothing, a packet that was cut short, padding or a tag. */
const CLEAN_END = /^($|\xff($|[\xe2-\xfb])|\0+$|TAG|ID3|APET|LYRI)/;

type Walk = {
  starts: number[];
  sizes: number[];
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
  const sizes = [];
  let inStep = startsInStep;
  let at = inStep ? 0 : findRun(bytes, 0, limit);
  while (at < limit) {
    const size = wholePacketBytes(bytes, at, stream);
    inStep = size > 0;
    if (inStep) {
      starts.push(at);
      sizes.push(size);
      at += size;
    } else {
      at = findRun(bytes, at + 1, limit);
    }
  }
  return { starts, sizes, next: at, inStep };
}

/** The numbers of the packets that run into junk, which most likely began inside them. */
export function tornPackets(
  bytes: Uint8Array,
  starts: number[],
  sizes: number[],
): Set<number> {
  const torn = new Set<number>();
  for (let i = 0; i < starts.length; i++) {
    const end = starts[i] + sizes[i];
    if (end !== starts[i + 1] && !CLEAN_END.test(textAt(bytes, end))) {
      torn.add(i);
    }
  }
  return torn;
}
