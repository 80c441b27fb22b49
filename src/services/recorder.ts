export interface MicrophonePermission {
  request(): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}

export type CaptureListener = {
  /** About ten times a second: the RMS level, and the length written so far. */
  onLevel(rms: number, capturedMs: number): void;
  /** A call, or Pause on the lock screen. */
  onPauseRequest(): void;
  /** Resume on the lock screen. */
  onResumeRequest(): void;
  onError(error: Error): void;
};

export interface Capture {
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Closes the file. */
  stop(): Promise<void>;
}

export interface Recorder {
  /**
   * Writes mono 16-bit WAV to `path` as it is heard, with voice processing off.
   * The header's sizes may stay unfilled.
   */
  start(path: string, listener: CaptureListener): Promise<Capture>;
}
