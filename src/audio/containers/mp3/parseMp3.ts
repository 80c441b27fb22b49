/** Every packet is counted: no tag or bitrate tells where 9:00 is in a VBR file. */
import { assertReadable } from '../../errors';
import { refuseIfTooLong } from '../../limits';
import { textAt } from '../bytes';
import type { ByteSource } from '../source';
import type { ParsedAudio } from '../types';
import { readEncoderTag } from './encoderTag';
import {
  channelsOf,
  framesPerPacketOf,
  headerAt,
  packetBytesOf,
  sampleRateOf,
  streamOf,
} from './header';
import {
  findPackets,
  findRun,
  LOOK_AHEAD_BYTES,
  PACKETS_PER_SEEK_POINT,
} from './packets';

/** Small enough that a block of junk, searched byte by byte, takes under a frame. */
const BLOCK_BYTES = 131_072;
const MAX_LEADING_JUNK_BYTES = 1_048_576;
const ID3_HEADER_BYTES = 10;
/** More packets than a tag's delay and padding can take away. */
const MAX_TRIMMED_PACKETS = 16;

export async function parseMp3(source: ByteSource): Promise<ParsedAudio> {
  const start = await findFirstPacket(source, await skipId3Tags(source));
  const header = headerAt(await source.read(start, 4), 0);
  const firstPacket = await source.read(start, packetBytesOf(header));
  const tag = readEncoderTag(firstPacket);
  const { packetCount, seekTable } = await countPackets(
    source,
    tag ? start + firstPacket.length : start,
    header,
  );

  const framesPerPacket = framesPerPacketOf(header);
  const delayFrames = tag?.delayFrames ?? 0;
  // A file that was cut or added to no longer ends in the encoder's padding.
  const paddingFrames =
    tag?.packetCount === packetCount ? tag.paddingFrames : 0;
  return {
    format: 'mp3',
    channels: channelsOf(header),
    sampleRate: sampleRateOf(header),
    frameCount: packetCount * framesPerPacket - delayFrames - paddingFrames,
    delayFrames,
    layout: { kind: 'mp3', packetCount, framesPerPacket, seekTable },
  };
}

async function skipId3Tags(source: ByteSource): Promise<number> {
  let offset = 0;
  for (;;) {
    const header = await source.read(offset, ID3_HEADER_BYTES);
    if (textAt(header, 0, 3) !== 'ID3') {
      return offset;
    }
    const size = header
      .subarray(6)
      .reduce((sum, byte) => sum * 128 + (byte & 127), 0);
    offset += ID3_HEADER_BYTES + size;
  }
}

async function findFirstPacket(
  source: ByteSource,
  from: number,
): Promise<number> {
  const end = Math.min(source.size, from + MAX_LEADING_JUNK_BYTES);
  for (let offset = from; ; offset += BLOCK_BYTES) {
    assertReadable(offset < end);
    const { bytes, limit } = await readBlock(source, offset);
    const at = findRun(bytes, 0, limit);
    if (at < limit) {
      return offset + at;
    }
  }
}

async function countPackets(
  source: ByteSource,
  from: number,
  header: number,
): Promise<{ packetCount: number; seekTable: number[] }> {
  const seekTable: number[] = [];
  let packetCount = 0;
  let lastStart = from;
  let inStep = true;
  for (let offset = from; offset < source.size;) {
    const { bytes, limit } = await readBlock(source, offset);
    const walk = findPackets(bytes, limit, streamOf(header), inStep);
    for (
      let i = seekTable.length * PACKETS_PER_SEEK_POINT - packetCount;
      i < walk.starts.length;
      i += PACKETS_PER_SEEK_POINT
    ) {
      seekTable.push(offset + walk.starts[i]);
    }
    if (walk.starts.length > 0) {
      packetCount += walk.starts.length;
      lastStart = offset + walk.starts[walk.starts.length - 1];
    }
    offset += walk.next;
    inStep = walk.inStep;
    refuseIfTooLong(
      (packetCount - MAX_TRIMMED_PACKETS) * framesPerPacketOf(header),
      sampleRateOf(header),
    );
  }
  return { packetCount, seekTable: [...seekTable, lastStart + 1] };
}

async function readBlock(
  source: ByteSource,
  offset: number,
): Promise<{ bytes: Uint8Array; limit: number }> {
  const bytes = await source.read(offset, BLOCK_BYTES + LOOK_AHEAD_BYTES);
  return { bytes, limit: Math.min(BLOCK_BYTES, source.size - offset) };
}
