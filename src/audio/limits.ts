import { assertReadable, AudioRejectedError } from './errors';

export const MAX_DURATION_MS = 7_200_000;
const MAX_CHANNELS = 2;
const MIN_SAMPLE_RATE_HZ = 4_000;
const MAX_SAMPLE_RATE_HZ = 384_000;

export function checkedChannels(channels: number): 1 | 2 {
  if (channels > MAX_CHANNELS) {
    throw new AudioRejectedError('tooManyChannels');
  }
  assertReadable(channels === 1 || channels === 2);
  return channels;
}

export function checkedDurationMs(
  frameCount: number,
  sampleRate: number,
): number {
  assertReadable(
    frameCount > 0 &&
      sampleRate >= MIN_SAMPLE_RATE_HZ &&
      sampleRate <= MAX_SAMPLE_RATE_HZ,
  );
  refuseIfTooLong(frameCount, sampleRate);
  return Math.max(1, toMs(frameCount, sampleRate));
}

export function refuseIfTooLong(frameCount: number, sampleRate: number): void {
  if (toMs(frameCount, sampleRate) > MAX_DURATION_MS) {
    throw new AudioRejectedError('tooLong');
  }
}

function toMs(frameCount: number, sampleRate: number): number {
  return Math.round((frameCount * 1000) / sampleRate);
}
