import type { AudioIndex } from '../audioIndex';

/** What a parser finds, before the app's limits are applied. */
export type ParsedAudio = Omit<AudioIndex, 'durationMs' | 'channels'> & {
  channels: number;
};

/** From `start` up to but not including `end`. */
export type Range = { start: number; end: number };

/** A small, valid file, and the frames of the whole stream that it decodes to. */
export type Slice = { file: Uint8Array<ArrayBuffer>; frames: Range };
