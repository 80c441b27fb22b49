import { setImmediate as settle } from 'node:timers/promises';
import {
  WAV_HEADER_BYTES,
  wavHeader,
} from '../../src/audio/containers/wavHeader';
import type { Files } from '../../src/services/files';
import type {
  CaptureListener,
  MicrophonePermission,
  Recorder,
} from '../../src/services/recorder';

/** The lowest rate that the app takes, so that two hours fit in memory. */
const SAMPLE_RATE_HZ = 4000;
const AMPLITUDE = 0.1;

type Answer = 'granted' | 'denied';

export type TestMicrophone = MicrophonePermission & { answer: Answer };

export function createTestMicrophone(
  answer: Answer = 'granted',
): TestMicrophone {
  const microphone: TestMicrophone = {
    answer,
    request: async () => microphone.answer,
    openSettings: async () => undefined,
  };
  return microphone;
}

export type TestRecorder = Recorder & {
  /** The microphone hears this much, and writes it in one piece. */
  hear(ms: number): Promise<void>;
  /** Null while the microphone is off. */
  listener(): CaptureListener | null;
};

type Open = {
  path: string | null;
  listener: CaptureListener;
  frames: number;
  isPaused: boolean;
};

/** Like a killed phone's, it never fills in the header's sizes. */
export function createTestRecorder(files: Files): TestRecorder {
  let open: Open | null = null;

  async function capture(current: Open, ms: number): Promise<void> {
    if (current.path !== null) {
      const samples = new Int16Array((ms * SAMPLE_RATE_HZ) / 1000).fill(
        AMPLITUDE * 0x7fff,
      );
      const offset =
        WAV_HEADER_BYTES + current.frames * samples.BYTES_PER_ELEMENT;
      await files.write(current.path, offset, new Uint8Array(samples.buffer));
      current.frames += samples.length;
    }
    current.listener.onAudio(
      Float32Array.of(AMPLITUDE),
      (current.frames * 1000) / SAMPLE_RATE_HZ,
    );
  }

  return {
    async start(path, listener) {
      if (open) {
        throw new Error('The microphone is in use');
      }
      if (path !== null) {
        await files.write(
          path,
          0,
          wavHeader(
            { encoding: 's16le', channels: 1, sampleRate: SAMPLE_RATE_HZ },
            0,
          ),
        );
      }
      const current: Open = { path, listener, frames: 0, isPaused: false };
      open = current;
      return {
        async pause() {
          current.isPaused = true;
        },
        async resume() {
          current.isPaused = false;
        },
        async stop() {
          open = null;
        },
      };
    },
    async hear(ms) {
      if (open && !open.isPaused) {
        await capture(open, ms).catch(open.listener.onError);
      }
      await settle();
    },
    listener: () => open?.listener ?? null,
  };
}
