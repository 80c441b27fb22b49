/** The microphone, written to a WAV file when there is a path. */
import {
  AudioManager,
  AudioRecorder,
  BitDepth,
  FileDirectory,
  FileFormat,
  FilePreset,
} from 'react-native-audio-api';
import type { Capture, CaptureListener } from '../src/services/recorder';
import { fromNativeError, throwNativeError } from './nativeError';

/** What phone microphones deliver, so nothing is resampled. */
const SAMPLE_RATE_HZ = 48_000;
const METER = {
  sampleRate: SAMPLE_RATE_HZ,
  bufferLength: SAMPLE_RATE_HZ / 10,
  channelCount: 1,
};

export async function startCapture(
  path: string | null,
  listener: CaptureListener,
): Promise<Capture> {
  const recorder = new AudioRecorder();

  async function release(): Promise<void> {
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    await AudioManager.setAudioSessionActivity(false).catch(console.warn);
  }

  try {
    // Measurement mode turns voice processing off.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      iosMode: 'measurement',
    });
    await AudioManager.setAudioSessionActivity(true);
    recorder.onError(({ message }) =>
      listener.onError(fromNativeError(message)),
    );
    throwOnError(
      recorder.onAudioReady(METER, ({ buffer }) =>
        listener.onAudio(
          buffer.getChannelData(0),
          recorder.getCurrentDuration() * 1000,
        ),
      ),
    );
    throwOnError(
      await (path === null ? recorder.start() : startWriting(recorder, path)),
    );
  } catch (error) {
    await release();
    throw error;
  }

  return {
    pause: async () => recorder.pause(),
    async resume() {
      // A call leaves the session inactive, and `resume` fails without a word.
      await AudioManager.setAudioSessionActivity(true);
      recorder.resume();
      if (recorder.isPaused()) {
        throw new Error('The microphone is in use.');
      }
    },
    async stop() {
      // Its last buffer would report a length of 0, as the file is closed by then.
      recorder.clearOnAudioReady();
      // An error result means that it had already stopped; the file stays either way.
      await recorder.stop();
      await release();
    },
  };
}

type NativeResult =
  { status: 'success' } | { status: 'error'; message: string };

function startWriting(
  recorder: AudioRecorder,
  path: string,
): Promise<NativeResult> {
  const [folder, name] = path.split('/');
  throwOnError(
    recorder.enableFileOutput({
      directory: FileDirectory.Document,
      subDirectory: folder,
      format: FileFormat.Wav,
      channelCount: 1,
      preset: {
        ...FilePreset.High,
        sampleRate: SAMPLE_RATE_HZ,
        bitDepth: BitDepth.Bit16,
      },
    }),
  );
  // The library adds the extension.
  return recorder.start({ fileNameOverride: name.replace(/\.wav$/, '') });
}

function throwOnError(result: NativeResult): void {
  if (result.status === 'error') {
    throwNativeError(result.message);
  }
}
