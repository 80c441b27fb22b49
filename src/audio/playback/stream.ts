/**
 * Keeps one output queue filled from a feed. Each ended buffer asks for the
 * next, because Android halts timers in the background.
 */
import type { AudioOutput, BufferQueue } from '../../services/output';
import { FIRST_SLICE_MS, type Feed, type Slice } from './feed';

const AHEAD_MS = 4000;

export type StreamListener = {
  /** The position that sounds `inMs` of song time from now: 0 once the music is heard. */
  onHeard(positionMs: number, inMs: number): void;
  /** Decoding fell behind. `onHeard` follows when it catches up. */
  onStalled(positionMs: number): void;
  onPassEnded(): void;
  onEnded(): void;
  /** Whatever could be decoded has been heard. */
  onFailed(error: unknown): void;
};

export interface Stream {
  /** Settles when the queue has started, or has no need to. */
  open(): Promise<void>;
  setSpeed(speed: number): void;
  /** No callback follows. */
  stop(): void;
}

type StreamOptions = {
  feed: Feed;
  /** Played before the feed. */
  clicks: Float32Array | null;
  speed: number;
  listener: StreamListener;
};

export function createStream(
  output: AudioOutput,
  { feed, clicks, speed, listener }: StreamOptions,
): Stream {
  const { sampleRate } = feed;
  const msOf = ({ length }: Float32Array): number =>
    (length * 1000) / sampleRate;
  const leadInMs = clicks ? msOf(clicks) : 0;
  const waiting: { endMs: number; endsPass: boolean }[] = [];
  let queue: BufferQueue | null = null;
  let enqueuedMs = 0;
  let endedMs = 0;
  let isFilling = false;
  let isStopped = false;
  /** Set once the feed has no more to give. */
  let whenDrained: (() => void) | null = null;

  function enqueue({ channels, endsPass }: Slice): void {
    enqueuedMs += msOf(channels[0]);
    waiting.push({ endMs: enqueuedMs, endsPass });
    queue?.enqueue(channels);
  }

  async function enqueueNext(): Promise<void> {
    const slice = await feed.next();
    if (slice === null) {
      whenDrained = listener.onEnded;
      return;
    }
    if (clicks && enqueuedMs === 0) {
      enqueue({ channels: slice.channels.map(() => clicks), endsPass: false });
    }
    enqueue(slice);
  }

  async function fill(aheadMs: number): Promise<void> {
    if (isFilling) {
      return;
    }
    isFilling = true;
    try {
      while (!isStopped && !whenDrained && enqueuedMs - endedMs < aheadMs) {
        await enqueueNext();
      }
    } catch (error) {
      whenDrained = () => listener.onFailed(error);
    }
    isFilling = false;
    if (!isStopped && waiting.length === 0) {
      whenDrained?.();
    }
  }

  function onProgress(seconds: number): void {
    if (!isStopped && waiting.length > 0) {
      const fedMs = seconds * 1000 - leadInMs;
      listener.onHeard(
        feed.positionAfter(Math.max(0, fedMs)),
        Math.max(0, -fedMs),
      );
    }
  }

  function onBufferEnded(): void {
    const ended = waiting.shift();
    if (isStopped || !ended) {
      return;
    }
    endedMs = ended.endMs;
    if (waiting.length === 0) {
      listener.onStalled(feed.positionAfter(endedMs - leadInMs));
    }
    if (ended.endsPass) {
      listener.onPassEnded();
    }
    void fill(AHEAD_MS);
  }

  function stop(): void {
    isStopped = true;
    queue?.stop();
    queue = null;
  }

  async function open(): Promise<void> {
    const openingSpeed = speed;
    queue = await output.openQueue({
      sampleRate,
      speed,
      onProgress,
      onBufferEnded,
    });
    if (isStopped) {
      return stop();
    }
    if (speed !== openingSpeed) {
      queue.setSpeed(speed);
    }
    // Just before a loop's end the first slice is too short to start on.
    await fill(leadInMs + FIRST_SLICE_MS / 2);
    queue?.start();
    void fill(AHEAD_MS);
  }

  return {
    async open() {
      if (!isStopped) {
        await open().catch(error => isStopped || listener.onFailed(error));
      }
    },
    setSpeed(nextSpeed) {
      speed = nextSpeed;
      queue?.setSpeed(speed);
    },
    stop,
  };
}
