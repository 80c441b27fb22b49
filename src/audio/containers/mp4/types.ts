import type { Cursor } from '../../audioIndex';

export type DecodedFormat = {
  sampleRate: number;
  channels: number;
  framesPerPacket: number;
};

/** Consecutive packets, and the cursor at the one after them. */
export type Packets = { offsets: number[]; sizes: number[]; next: Cursor };
