export interface MicrophonePermission {
  request(): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}

export type CaptureListener = {
  /**
   * About ten times a second unless paused: the latest mono samples, and the
   * length written so far.
   */
  onAudio(samples: Float32Array, capturedMs: number): void;
  /** A call, or Pause on the lock screen. */
  onPauseRequest(): void;
  /** Resume on the lock screen. */
  onResumeRequest(): void;
  onError(error: Error): void;
};

export interface Capture {
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Closes the file and gives the microphone back. */
  stop(): Promise<void>;
}

/** One capture is open at most, and its calls come one at a time. */
export interface Recorder {
  /**
   * Writes mono 16-bit WAV to `path` as it is heard, with voice processing off,
   * also while the screen is locked. The header's sizes may stay unfilled.
   * Without a path it only listens, for the level meter.
   */
  start(path: string | null, listener: CaptureListener): Promise<Capture>;
}
