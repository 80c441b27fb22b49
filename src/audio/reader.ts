/** PCM from any part of a file, for analysis and playback alike. */
import {
  DecoderUnavailableError,
  type AudioDecoder,
} from '../services/decoder';
import type { AudioIndex } from './audioIndex';
import { cutSlice, maxSliceFrames } from './containers/cutSlice';
import {
  openSource,
  type ByteSource,
  type ReadableFiles,
} from './containers/source';
import type { Range } from './containers/types';
import {
  assertReadable,
  AudioRejectedError,
  DamagedAudioError,
} from './errors';

/** Both in frames at the lower of the two rates. */
const RESAMPLER_MARGIN_FRAMES = 128;
const RESAMPLER_LOSS_FRAMES = 32;

export type ReaderServices = { files: ReadableFiles; decoder: AudioDecoder };

export interface AudioReader {
  index: AudioIndex;
  /**
   * One fresh array of exactly `frameCount` frames for each channel, with zeros
   * outside the audio. Frames are whole numbers, counted at `sampleRate`.
   */
  read(
    startFrame: number,
    frameCount: number,
    sampleRate: number,
  ): Promise<Float32Array[]>;
  /** The same into arrays that exist, which it leaves as they are outside the audio. */
  readInto(
    output: Float32Array[],
    startFrame: number,
    sampleRate: number,
  ): Promise<void>;
}

/** The length of the audio in frames at `sampleRate`. */
export function frameCountAt(index: AudioIndex, sampleRate: number): number {
  return Math.ceil((index.frameCount * sampleRate) / index.sampleRate);
}

export function createAudioReader(
  { files, decoder }: ReaderServices,
  path: string,
  index: AudioIndex,
): AudioReader {
  let source: ByteSource | undefined;

  /** Views of `frames`, which may lack a few at the very end of the audio. */
  async function decodeFrames(
    frames: Range,
    sampleRate: number,
  ): Promise<Float32Array[]> {
    const ratio = sampleRate / index.sampleRate;
    const delay = Math.round(index.delayFrames * ratio);
    const margin = RESAMPLER_MARGIN_FRAMES * Math.max(1, ratio);
    source ??= await openSource(files, path);
    const slice = await cutSlice(
      source,
      index,
      {
        start: Math.floor((frames.start + delay - margin) / ratio),
        end: Math.ceil((frames.end + delay + margin) / ratio),
      },
      // Starting where the two rates share an instant keeps every slice in phase.
      index.sampleRate / greatestCommonDivisor(index.sampleRate, sampleRate),
    );
    const channels = await decoder
      .decode(slice.file.buffer, sampleRate)
      .catch((error: unknown) => {
        throw error instanceof DecoderUnavailableError
          ? error
          : new AudioRejectedError('unreadable');
      });

    // Decoders skip or stop at a bad packet and still report success.
    const expected = (slice.frames.end - slice.frames.start) * ratio;
    const mayLose = RESAMPLER_LOSS_FRAMES * Math.max(1, ratio);
    assertReadable(
      channels.length > 0 && channels[0].length >= expected - mayLose,
    );

    const origin = Math.round(slice.frames.start * ratio) - delay;
    return channels.map(channel =>
      channel.subarray(frames.start - origin, frames.end - origin),
    );
  }

  async function decodeOrExplain(
    frames: Range,
    sampleRate: number,
  ): Promise<Float32Array[]> {
    try {
      return await decodeFrames(frames, sampleRate);
    } catch (error) {
      if (error instanceof AudioRejectedError) {
        const msPerFrame = 1000 / sampleRate;
        throw new DamagedAudioError(
          frames.start * msPerFrame,
          frames.end * msPerFrame,
        );
      }
      throw error;
    }
  }

  async function readInto(
    output: Float32Array[],
    startFrame: number,
    sampleRate: number,
  ): Promise<void> {
    const last = Math.min(
      startFrame + output[0].length,
      frameCountAt(index, sampleRate),
    );
    const step = Math.floor(
      (maxSliceFrames(index) * sampleRate) / index.sampleRate,
    );
    for (let start = Math.max(0, startFrame); start < last; start += step) {
      const end = Math.min(start + step, last);
      const decoded = await decodeOrExplain({ start, end }, sampleRate);
      for (let channel = 0; channel < output.length; channel++) {
        // A decoder without parametric stereo gives HE-AAC v2 as mono.
        output[channel].set(decoded[channel] ?? decoded[0], start - startFrame);
      }
    }
  }

  return {
    index,
    readInto,
    async read(startFrame, frameCount, sampleRate) {
      const output = Array.from(
        { length: index.channels },
        () => new Float32Array(frameCount),
      );
      await readInto(output, startFrame, sampleRate);
      return output;
    },
  };
}

function greatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestCommonDivisor(b, a % b);
}
