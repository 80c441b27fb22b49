import { AudioContext, AudioManager } from 'react-native-audio-api';
import type {
  AudioOutput,
  BufferQueue,
  QueueOptions,
} from '../src/services/output';

const PROGRESS_INTERVAL_MS = 100;
/** How far the sound trails the position that the time stretcher reports. */
const STRETCH_DELAY_S = 0.065;
/** The stretcher takes whole frames for each 128 it plays, so other speeds drift. */
const SPEED_STEPS = 128;

export function createOutput(): AudioOutput {
  // Kept between queues: each new context also starts a JavaScript runtime.
  let context: AudioContext | undefined;
  return {
    async openQueue(options) {
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
      });
      await AudioManager.setAudioSessionActivity(true);
      // A queue never resamples.
      if (context?.sampleRate !== options.sampleRate) {
        await context?.close();
        context = new AudioContext({ sampleRate: options.sampleRate });
      }
      await context.resume();
      return createQueue(context, options);
    },
    suspend: async () => context?.suspend(),
  };
}

function createQueue(
  context: AudioContext,
  options: QueueOptions,
): BufferQueue {
  const source = context.createBufferQueueSource({ pitchCorrection: true });
  source.onPositionChangedInterval = PROGRESS_INTERVAL_MS;
  source.onPositionChanged = ({ value }) =>
    options.onProgress(value - STRETCH_DELAY_S);
  source.onBufferEnded = () => options.onBufferEnded();
  source.connect(context.destination);

  function enqueue(channels: Float32Array[]): void {
    const buffer = context.createBuffer(
      channels.length,
      channels[0].length,
      options.sampleRate,
    );
    // `copyToChannel` would copy all of a view's backing buffer.
    channels.forEach((samples, channel) =>
      buffer.getChannelData(channel).set(samples),
    );
    source.enqueueBuffer(buffer);
  }

  function setSpeed(speed: number): void {
    source.playbackRate.value = Math.round(speed * SPEED_STEPS) / SPEED_STEPS;
  }

  setSpeed(options.speed);
  return {
    enqueue,
    setSpeed,
    // The library refuses its own default offset.
    start: () => source.start(0, 0),
    stop() {
      source.onPositionChanged = null;
      source.onBufferEnded = null;
      // A source is freed once it has rendered its stop, which it never does
      // while empty or disconnected.
      enqueue([new Float32Array(1)]);
      source.stop();
    },
  };
}
