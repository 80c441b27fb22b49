import type { AudioIndex, Mp4Layout } from '../../audioIndex';
import { mergeRanges } from '../ranges';
import type { ByteSource } from '../source';
import type { Range, Slice } from '../types';
import { PACKETS_PER_SEEK_POINT, readPackets } from './packets';
import { wrapMp4 } from './wrapMp4';

export async function sliceMp4(
  source: ByteSource,
  index: AudioIndex,
  layout: Mp4Layout,
  packets: Range,
): Promise<Slice> {
  const point = Math.floor(packets.start / PACKETS_PER_SEEK_POINT);
  const first = point * PACKETS_PER_SEEK_POINT;
  const found = await readPackets(
    source,
    layout,
    layout.seekTable[point],
    packets.end - first,
  );
  const offsets = found.offsets.slice(packets.start - first);
  const sizes = found.sizes.slice(packets.start - first);

  const data = [];
  for (const range of mergeRanges(offsets, sizes)) {
    data.push(await source.read(range.start, range.end - range.start));
  }
  const { framesPerPacket, lastPacketFrames, packetCount } = layout;
  const lastFrames =
    packets.end === packetCount ? lastPacketFrames : framesPerPacket;
  return {
    file: wrapMp4({ ...index, ...layout }, sizes, data),
    frames: {
      start: packets.start * framesPerPacket,
      end: (packets.end - 1) * framesPerPacket + lastFrames,
    },
  };
}
