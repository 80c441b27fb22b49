import type { AudioIndex, Mp4Layout } from '../audioIndex';
import { sliceMp3 } from './mp3/sliceMp3';
import { sliceMp4 } from './mp4/sliceMp4';
import { bytesPerFrame } from './pcm/encodings';
import { slicePcm } from './pcm/slicePcm';
import type { ByteSource } from './source';
import type { Range, Slice } from './types';

/** One packet to carry earlier data, and two to fill the decoder's filters. */
const MP3_LEAD_PACKETS = 3;
const AAC_LEAD_PACKETS = 2;
/** Its high band and stereo are missing until their headers come round again. */
const HE_AAC_LEAD_PACKETS = 24;
const MAX_PLAIN_AAC_FRAMES = 1024;

/** These bound one slice's memory, and keep cutting it under a screen frame. */
const MAX_SLICE_FRAMES = 1_600_000;
const MAX_PCM_SLICE_BYTES = 4_000_000;

export function maxSliceFrames(index: AudioIndex): number {
  const { layout } = index;
  return layout.kind === 'pcm'
    ? MAX_PCM_SLICE_BYTES / bytesPerFrame({ ...index, ...layout })
    : MAX_SLICE_FRAMES;
}

/**
 * A slice in which `frames` decode as they would in the whole file. Frames count
 * the encoder's delay, and the slice starts at a multiple of `startStep`.
 */
export function cutSlice(
  source: ByteSource,
  index: AudioIndex,
  frames: Range,
  startStep: number,
): Promise<Slice> {
  const { layout } = index;

  function unitsAround(
    size: number,
    count: number,
    lead: number,
    first = 0,
  ): Range {
    let start = Math.floor(frames.start / size) - lead;
    while ((start * size) % startStep !== 0) {
      start--;
    }
    return {
      start: Math.max(first, start),
      end: Math.min(count, Math.ceil(frames.end / size)),
    };
  }

  switch (layout.kind) {
    case 'pcm':
      return slicePcm(
        source,
        index,
        layout,
        unitsAround(1, index.frameCount, 0),
      );
    case 'mp3':
      return sliceMp3(
        source,
        layout,
        unitsAround(
          layout.framesPerPacket,
          layout.packetCount,
          MP3_LEAD_PACKETS,
          -Infinity,
        ),
      );
    case 'mp4':
      return sliceMp4(
        source,
        index,
        layout,
        unitsAround(
          layout.framesPerPacket,
          layout.packetCount,
          mp4LeadPackets(layout),
        ),
      );
  }
}

function mp4LeadPackets({ codec, framesPerPacket }: Mp4Layout): number {
  if (codec === 'alac') {
    return 0;
  }
  return framesPerPacket > MAX_PLAIN_AAC_FRAMES
    ? HE_AAC_LEAD_PACKETS
    : AAC_LEAD_PACKETS;
}
