/**
 * What import learns about a file, and saves so that it is never scanned again.
 * A frame is one sample of every channel. A packet is a codec's unit of frames
 * (what MP3 itself calls a frame). Offsets are bytes from the start of the file.
 */
import * as v from 'valibot';
import { PCM_ENCODINGS } from './containers/pcm/encodings';

const whole = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** A plain test for each entry: a schema for each of thousands would slow every opening. */
function seekTable<Entry>(
  isEntry: (entry: unknown) => boolean,
): v.GenericSchema<Entry[]> {
  return v.custom(list => Array.isArray(list) && list.every(isEntry));
}

const pcmLayout = v.object({
  kind: v.literal('pcm'),
  encoding: v.picklist(PCM_ENCODINGS),
  dataOffset: whole,
});

const packets = { packetCount: whole, framesPerPacket: whole };

const mp3Layout = v.object({
  kind: v.literal('mp3'),
  ...packets,
  /** The offsets of evenly spaced packets, then one just past the start of the last. */
  seekTable: seekTable<number>(Number.isSafeInteger),
});

const table = v.object({ offset: whole, count: whole });

const sampleTables = v.object({
  /** Zero when `sizes` lists each packet. */
  fixedSize: whole,
  sizes: table,
  chunkRuns: table,
  chunkOffsets: table,
  chunkOffsetBytes: v.picklist([4, 8]),
});

const fragments = v.object({
  firstOffset: whole,
  trackId: whole,
  defaultSize: whole,
});

/**
 * Where a walk over an MP4's packets stands: the packet's number, its chunk or
 * fragment, its run, its place in that chunk or run, and its offset.
 */
export type Cursor = [number, number, number, number, number];

function isCursor(entry: unknown): boolean {
  return (
    Array.isArray(entry) &&
    entry.length === 5 &&
    entry.every(value => Number.isSafeInteger(value) && value >= 0)
  );
}

const mp4Layout = v.object({
  kind: v.literal('mp4'),
  ...packets,
  lastPacketFrames: whole,
  codec: v.picklist(['aac', 'alac']),
  /** The bytes that set the decoder up. */
  codecConfig: v.array(v.number()),
  tables: sampleTables,
  fragments: v.nullable(fragments),
  /** Cursors at evenly spaced packets. */
  seekTable: seekTable<Cursor>(isCursor),
});

export const audioIndexSchema = v.object({
  format: v.picklist(['mp3', 'm4a', 'wav', 'aiff']),
  durationMs: whole,
  channels: v.picklist([1, 2]),
  sampleRate: whole,
  /** The length of the music, without the encoder's delay and padding. */
  frameCount: whole,
  /** Decoded frames that come before the music. */
  delayFrames: whole,
  layout: v.variant('kind', [pcmLayout, mp3Layout, mp4Layout]),
});

export type AudioIndex = v.InferOutput<typeof audioIndexSchema>;
export type PcmLayout = v.InferOutput<typeof pcmLayout>;
export type Mp3Layout = v.InferOutput<typeof mp3Layout>;
export type Mp4Layout = v.InferOutput<typeof mp4Layout>;
export type SampleTables = v.InferOutput<typeof sampleTables>;
export type Fragments = v.InferOutput<typeof fragments>;
