export type QueueOptions = {
  sampleRate: number;
  /** 1 is the recorded speed. The pitch never changes. */
  speed: number;
  /**
   * Seconds of enqueued audio heard so far, about ten times a second. It is
   * negative while the first sound is on its way to the speaker.
   */
  onProgress(seconds: number): void;
  /** Once for each buffer, in order. */
  onBufferEnded(): void;
};

/**
 * Plays buffers back to back, and waits when it runs dry. It plays once: a seek
 * opens a new queue.
 */
export interface BufferQueue {
  /** One array a channel. An array may be a view of a larger buffer. */
  enqueue(channels: Float32Array[]): void;
  /** Called once, after the first `enqueue`. */
  start(): void;
  setSpeed(speed: number): void;
  /** May come before `start`. Later callbacks are ignored. */
  stop(): void;
}

/** Playback makes these calls one at a time, and keeps one queue open at most. */
export interface AudioOutput {
  /** Wakes the audio hardware if needed. */
  openQueue(options: QueueOptions): Promise<BufferQueue>;
  /** Lets the hardware sleep until the next queue opens. */
  suspend(): Promise<void>;
}
