export type QueueOptions = {
  sampleRate: number;
  channelCount: number;
  /** 1 is the recorded speed. The pitch never changes. */
  speed: number;
  /** Seconds of enqueued audio heard so far, a few times a second. */
  onProgress(seconds: number): void;
  /** Once for each buffer, in order. */
  onBufferEnded(): void;
};

/** Plays buffers back to back. It plays once: a seek opens a new queue. */
export interface BufferQueue {
  enqueue(channels: Float32Array[]): void;
  start(): void;
  setSpeed(speed: number): void;
  /** No callback follows. */
  stop(): void;
}

export interface AudioOutput {
  openQueue(options: QueueOptions): Promise<BufferQueue>;
  /** Gives the audio hardware back. */
  release(): Promise<void>;
}
