import { setImmediate as settle } from 'node:timers/promises';
import type { AudioOutput, QueueOptions } from '../../src/services/output';

const PROGRESS_MS = 100;

export type TestOutput = AudioOutput & {
  /** Plays for this long in real time, letting decoding keep up. */
  advance(ms: number): Promise<void>;
  /** The first channel of all that was played, before any stretching. */
  heard(): number[];
  /** Audio waiting in open queues. */
  queuedMs(): number;
  openQueues(): number;
  /** Null while nothing plays. */
  speed(): number | null;
  isAwake(): boolean;
};

type Queue = QueueOptions & {
  buffers: Float32Array[];
  playedFrames: number;
  isStarted: boolean;
};

/** `onTime` is told of the time that passes, for a test that also moves `Date`. */
export function createTestOutput(onTime?: (ms: number) => void): TestOutput {
  const queues = new Set<Queue>();
  const played: Float32Array[] = [];
  let isAwake = false;

  const started = (): Queue[] => [...queues].filter(queue => queue.isStarted);

  function play(queue: Queue, ms: number): void {
    let wanted = Math.round((ms * queue.speed * queue.sampleRate) / 1000);
    while (wanted > 0 && queue.buffers.length > 0 && queues.has(queue)) {
      const part = queue.buffers[0].subarray(0, wanted);
      played.push(part);
      wanted -= part.length;
      queue.playedFrames += part.length;
      queue.buffers[0] = queue.buffers[0].subarray(part.length);
      if (queue.buffers[0].length === 0) {
        queue.buffers.shift();
        queue.onBufferEnded();
      }
    }
    queue.onProgress(queue.playedFrames / queue.sampleRate);
  }

  return {
    async openQueue(options) {
      const queue: Queue = {
        ...options,
        buffers: [],
        playedFrames: 0,
        isStarted: false,
      };
      isAwake = true;
      queues.add(queue);
      return {
        enqueue(channels) {
          queue.buffers.push(channels[0]);
        },
        start() {
          queue.isStarted = true;
        },
        setSpeed(speed) {
          queue.speed = speed;
        },
        stop() {
          queues.delete(queue);
        },
      };
    },
    async suspend() {
      isAwake = false;
    },
    async advance(ms) {
      await settle();
      for (let leftMs = ms; leftMs > 0; leftMs -= PROGRESS_MS) {
        const stepMs = Math.min(PROGRESS_MS, leftMs);
        onTime?.(stepMs);
        started().forEach(queue => play(queue, stepMs));
        await settle();
      }
    },
    heard: () => played.flatMap(part => Array.from(part)),
    queuedMs: () =>
      [...queues]
        .flatMap(({ buffers, sampleRate }) =>
          buffers.map(buffer => (buffer.length * 1000) / sampleRate),
        )
        .reduce((sum, ms) => sum + ms, 0),
    openQueues: () => queues.size,
    speed: () => started()[0]?.speed ?? null,
    isAwake: () => isAwake,
  };
}
