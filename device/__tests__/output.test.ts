import './native/audio';
import { createOutput } from '../output';
import { emit, handlers } from './native/audioEvents';
import { NativeContext } from './native/audioGraph';
import { system } from './native/audioSystem';

function queueOptions(sampleRate = 44_100) {
  return {
    sampleRate,
    speed: 0.75,
    onProgress: jest.fn(),
    onBufferEnded: jest.fn(),
  };
}

async function openQueue() {
  const options = queueOptions();
  const queue = await createOutput().openQueue(options);
  return { options, queue, source: NativeContext.all[0].sources[0] };
}

test('views of a larger buffer play, at the same pitch, in a playback session', async () => {
  const { queue, source } = await openQueue();
  const samples = Float32Array.of(1, 2, 3, 4, 5);
  queue.enqueue([samples.subarray(1, 3), samples.subarray(3)]);
  queue.start();

  expect(source.queued[0].channels).toEqual([
    Float32Array.of(2, 3),
    Float32Array.of(4, 5),
  ]);
  expect(source).toMatchObject({
    state: 'playing',
    isConnected: true,
    pitchCorrection: true,
    playbackRate: { value: 0.75 },
  });
  expect(system).toMatchObject({ category: 'playback', isSessionActive: true });
});

test.each([0.55, 0.8, 0.9, 1.15])(
  'at speed %d the stretcher uses up all that it takes',
  async speed => {
    const { queue, source } = await openQueue();
    queue.setSpeed(speed);
    expect(source.framesPerQuantum).toBe(source.playbackRate.value * 128);
    expect(source.playbackRate.value).toBeCloseTo(speed, 2);
  },
);

test('progress is what has been heard, which trails what has been read', async () => {
  const { options } = await openQueue();
  emit('positionChanged', { value: 2 });
  emit('bufferEnded');
  expect(options.onProgress.mock.calls).toEqual([[1.935]]);
  expect(options.onBufferEnded).toHaveBeenCalledTimes(1);
});

test('a queue stopped while dry is freed, with its callbacks', async () => {
  const { queue, source } = await openQueue();
  queue.start();
  queue.stop();
  expect(source.willBeFreed).toBe(true);
  expect(handlers.size).toBe(0);
});

test('one context serves a sample rate, and sleeps between queues', async () => {
  const output = createOutput();
  const contexts = () =>
    NativeContext.all.map(({ sampleRate, state }) => `${sampleRate} ${state}`);
  await output.suspend();
  await output.openQueue(queueOptions());
  await output.suspend();
  expect(contexts()).toEqual(['44100 suspended']);
  await output.openQueue(queueOptions());
  expect(contexts()).toEqual(['44100 running']);
  await output.openQueue(queueOptions(48_000));
  expect(contexts()).toEqual(['44100 closed', '48000 running']);
});
