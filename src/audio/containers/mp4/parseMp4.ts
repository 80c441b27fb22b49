import type { Cursor } from '../../audioIndex';
import { assertReadable, AudioRejectedError } from '../../errors';
import { checkedChannels, refuseIfTooLong } from '../../limits';
import { textAt } from '../bytes';
import type { ByteSource } from '../source';
import type { ParsedAudio, Range } from '../types';
import { decodedAacFormat } from './aac';
import { decodedAlacFormat, framesInAlacPacket } from './alac';
import { childrenOf, findBox, readBody, requireBox } from './boxes';
import { readCodec, type Codec } from './codec';
import { findFragments } from './fragments';
import {
  PACKETS_PER_SEEK_POINT,
  readPackets,
  START,
  type PacketLists,
} from './packets';
import { findTables } from './tables';
import { readMusicFrames } from './trim';
import type { DecodedFormat, Packets } from './types';

const PACKETS_TO_SNIFF = 7;
const MIN_PACKET_BYTES = 3;
const MAX_PACKET_BYTES = 262_144;

export async function parseMp4(source: ByteSource): Promise<ParsedAudio> {
  const movie = await requireBox(
    source,
    { start: 0, end: source.size },
    'moov',
  );
  const track = await findSoundTrack(source, movie);
  const sampleTable = await requireBox(source, track, 'mdia/minf/stbl');
  const codec = await readCodec(source, sampleTable);
  const lists = {
    tables: await findTables(source, sampleTable),
    fragments: await findFragments(source, movie, track),
  };

  // Some Android recorders store the codec's two set-up bytes as a first packet.
  const first = await readPackets(source, lists, START, 1);
  const start = first.sizes[0] < MIN_PACKET_BYTES ? first.next : START;
  const { channels, sampleRate, framesPerPacket } = await readDecodedFormat(
    source,
    codec,
    await readPackets(source, lists, start, PACKETS_TO_SNIFF),
  );
  checkedChannels(channels);

  const music = await readMusicFrames(source, movie, track, sampleRate);
  // The header of a fragmented file is written before its length is known.
  const musicEnd = lists.fragments ? Infinity : music.end;
  const musicIn = (frames: number): number =>
    Math.min(frames, musicEnd) - music.start;
  const { lastPacket, packetCount, seekTable } = await countPackets(
    source,
    lists,
    start,
    count =>
      refuseIfTooLong(musicIn((count - 1) * framesPerPacket), sampleRate),
  );
  const lastPacketFrames =
    codec.name === 'alac'
      ? framesInAlacPacket(await source.read(lastPacket, 8), framesPerPacket)
      : framesPerPacket;

  return {
    format: 'm4a',
    channels,
    sampleRate,
    frameCount: musicIn((packetCount - 1) * framesPerPacket + lastPacketFrames),
    delayFrames: music.start,
    layout: {
      kind: 'mp4',
      packetCount,
      framesPerPacket,
      lastPacketFrames,
      codec: codec.name,
      codecConfig: Array.from(codec.config),
      ...lists,
      seekTable,
    },
  };
}

async function findSoundTrack(
  source: ByteSource,
  movie: Range,
): Promise<Range> {
  for (const box of await childrenOf(source, movie)) {
    const handler =
      box.type === 'trak' && (await findBox(source, box, 'mdia/hdlr'));
    if (handler && textAt(await readBody(source, handler), 8) === 'soun') {
      return box;
    }
  }
  throw new AudioRejectedError('unreadable');
}

async function readDecodedFormat(
  source: ByteSource,
  codec: Codec,
  opening: Packets,
): Promise<DecodedFormat> {
  if (codec.name === 'alac') {
    return decodedAlacFormat(codec.config);
  }
  const packets = [];
  for (let i = 0; i < opening.sizes.length; i++) {
    packets.push(
      await source.read(
        opening.offsets[i],
        Math.min(opening.sizes[i], MAX_PACKET_BYTES),
      ),
    );
  }
  return decodedAacFormat(codec.config, packets);
}

/** Counts as far as the last packet that is whole in the file. */
async function countPackets(
  source: ByteSource,
  lists: PacketLists,
  start: Cursor,
  onCount: (count: number) => void,
): Promise<{ packetCount: number; lastPacket: number; seekTable: Cursor[] }> {
  const seekTable = [];
  let packetCount = 0;
  let lastPacket = 0;
  let totalBytes = 0;
  for (let cursor = start, first = 0; ; first += PACKETS_PER_SEEK_POINT) {
    const { offsets, sizes, next } = await readPackets(
      source,
      lists,
      cursor,
      PACKETS_PER_SEEK_POINT,
    );
    let i = 0;
    for (; i < sizes.length && offsets[i] + sizes[i] <= source.size; i++) {
      totalBytes += sizes[i] || 1;
      if (sizes[i] > 0) {
        packetCount = first + i + 1;
        lastPacket = offsets[i];
      }
    }
    // False tables could list the same bytes without end, or one huge packet.
    assertReadable(
      totalBytes <= source.size && Math.max(...sizes) <= MAX_PACKET_BYTES,
    );
    onCount(packetCount);
    seekTable.push(cursor);
    if (i < PACKETS_PER_SEEK_POINT) {
      return { packetCount, lastPacket, seekTable };
    }
    cursor = next;
  }
}
