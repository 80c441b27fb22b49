import { wavHeader } from '../../../src/audio/containers/wavHeader';
import { clamp } from '../../../src/common/numbers';
import type { Files } from '../../../src/services/files';
import type { Recorder } from '../../../src/services/recorder';
import workletUrl from './recorder.worklet?worker&url';

const SAMPLE_RATE_HZ = 44_100;
const FULL_SCALE = 0x7fff;

/** Voice processing takes sustained notes for noise. */
const UNPROCESSED = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

export function createRecorder(files: Files): Recorder {
  return {
    async start(path, listener) {
      let writes = Promise.resolve();
      let writtenBytes = 0;
      let capturedFrames = 0;
      let isPaused = false;

      /** Nothing is written after a failure, so the file never has a hole. */
      function append(bytes: Uint8Array): Promise<void> {
        const offset = writtenBytes;
        writtenBytes += bytes.length;
        writes =
          path === null
            ? writes
            : writes.then(() => files.write(path, offset, bytes));
        return writes;
      }

      await append(
        wavHeader(
          { encoding: 's16le', channels: 1, sampleRate: SAMPLE_RATE_HZ },
          0,
        ),
      );
      const close = await openMicrophone(samples => {
        if (!isPaused) {
          append(toSixteenBits(samples)).catch(listener.onError);
          capturedFrames += samples.length;
          listener.onAudio(samples, (capturedFrames * 1000) / SAMPLE_RATE_HZ);
        }
      }, listener.onError);

      return {
        async pause() {
          isPaused = true;
        },
        async resume() {
          isPaused = false;
        },
        async stop() {
          await close();
          await writes;
        },
      };
    },
  };
}

/** Gives the function that closes it. */
async function openMicrophone(
  onSamples: (samples: Float32Array) => void,
  onError: (error: Error) => void,
): Promise<() => Promise<void>> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: UNPROCESSED,
  });
  const [track] = stream.getTracks();
  track.onended = () => onError(new Error('The microphone was disconnected'));

  const context = new AudioContext({
    sampleRate: SAMPLE_RATE_HZ,
    latencyHint: 'playback',
  });
  await context.audioWorklet.addModule(workletUrl);
  const chunks = new AudioWorkletNode(context, 'chunks', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  chunks.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
    onSamples(data);
  context.createMediaStreamSource(stream).connect(chunks);

  return () => {
    chunks.port.onmessage = null;
    track.stop();
    return context.close();
  };
}

function toSixteenBits(samples: Float32Array): Uint8Array {
  return new Uint8Array(
    Int16Array.from(samples, sample => FULL_SCALE * clamp(sample, -1, 1))
      .buffer,
  );
}
