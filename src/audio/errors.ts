import { formatTime } from '../common/time';

/** It is stored as a project's failure, and Retry knows it by these words. */
export const MISSING_AUDIO = 'The audio file is missing.';

const REJECTIONS = {
  unreadable: "This file couldn't be read.",
  tooLong: 'Recordings up to 2 hours are supported.',
  tooManyChannels: 'Mono and stereo recordings are supported.',
  copyProtected: "This file is copy-protected, so it can't be opened.",
};

/** A file that the app does not take. The message is for the user. */
export class AudioRejectedError extends Error {
  constructor(reason: keyof typeof REJECTIONS) {
    super(REJECTIONS[reason]);
  }
}

export function assertReadable(condition: unknown): asserts condition {
  if (!condition) {
    throw new AudioRejectedError('unreadable');
  }
}

/** Part of an accepted file does not decode. The message is for the user. */
export class DamagedAudioError extends Error {
  constructor(startMs: number, endMs: number) {
    super(
      `The audio between ${formatTime(startMs)} and ${formatTime(endMs + 999)} couldn't be decoded.`,
    );
  }
}
