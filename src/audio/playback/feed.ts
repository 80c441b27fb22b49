/**
 * The song as one run of slices: from a position to its end, or round a loop.
 * It counts whole frames, so every pass is exactly as long as the last.
 */
import { clamp, lastIndexAtMost } from '../../common/numbers';
import type { AudioReader } from '../reader';
import { framesIn, playbackRateFor, smoothJoin } from './samples';
import type { Loop } from './types';

/** Small, so that a seek sounds at once. Slices then double in length. */
export const FIRST_SLICE_MS = 250;
const LONGEST_SLICE_MS = 2000;

export type Slice = { channels: Float32Array[]; endsPass: boolean };

export interface Feed {
  sampleRate: number;
  /** Null after the song's end. */
  next(): Promise<Slice | null>;
  /** The song position that is `fedMs` into the run. Ask in rising order. */
  positionAfter(fedMs: number): number;
  /** The loop that the run is in, or is heading for. */
  loop(): Loop | null;
  /** False when slices that only suit the old loop have been given out. */
  changeLoop(loop: Loop | null): boolean;
}

export function createFeed(
  reader: AudioReader,
  fromMs: number,
  wantedLoop: Loop | null,
): Feed {
  const sampleRate = playbackRateFor(reader.index.sampleRate);
  const frames = (ms: number): number => framesIn(ms, sampleRate);
  const endFrameOf = (range: Loop | null): number =>
    frames(range?.endMs ?? reader.index.durationMs);

  let loop =
    wantedLoop && frames(fromMs) < endFrameOf(wantedLoop) ? wantedLoop : null;
  let songFrame = frames(fromMs);
  let fedFrame = 0;
  let lastSamples: number[] = [];
  const jumps = [{ fedFrame, songFrame }];

  async function next(): Promise<Slice | null> {
    const startFrame = songFrame;
    const framesLeft = endFrameOf(loop) - startFrame;
    if (framesLeft <= 0) {
      return null;
    }
    const followsJump = jumps[jumps.length - 1].fedFrame === fedFrame;
    const frameCount = Math.min(
      framesLeft,
      clamp(fedFrame, frames(FIRST_SLICE_MS), frames(LONGEST_SLICE_MS)),
    );
    const wrapTo = frameCount === framesLeft ? loop : null;
    fedFrame += frameCount;
    songFrame = wrapTo ? frames(wrapTo.startMs) : startFrame + frameCount;
    if (wrapTo) {
      jumps.push({ fedFrame, songFrame });
    }

    const channels = await reader.read(startFrame, frameCount, sampleRate);
    if (followsJump) {
      channels.forEach((samples, channel) =>
        smoothJoin(samples, lastSamples[channel] ?? 0),
      );
    }
    lastSamples = channels.map(samples => samples[samples.length - 1]);
    return { channels, endsPass: wrapTo !== null };
  }

  return {
    sampleRate,
    next,
    positionAfter(fedMs) {
      const frame = frames(fedMs);
      jumps.splice(
        0,
        lastIndexAtMost(jumps.length, index => jumps[index].fedFrame, frame),
      );
      return (
        ((jumps[0].songFrame + frame - jumps[0].fedFrame) * 1000) / sampleRate
      );
    },
    loop: () => loop,
    changeLoop(nextLoop) {
      const isOnCourse =
        jumps.length === 1 &&
        songFrame < Math.min(endFrameOf(loop), endFrameOf(nextLoop));
      if (isOnCourse) {
        loop = nextLoop;
      }
      return isOnCourse;
    },
  };
}
