/** AndroidAudioRecorder.cpp and IOSAudioRecorder.mm, which return failures and never throw. */
import { system } from './audioSystem';

const SUCCESS = { status: 'success' };
const DIRECTORIES = ['documents', 'cache'];
const EXTENSIONS = ['wav', 'caf', 'm4a', 'flac'];

type FileOptions = { directory: number; subDirectory: string; format: number };

export class NativeRecorder {
  static latest: NativeRecorder;
  static nextStartFailure: string | null = null;
  state: 'idle' | 'recording' | 'paused' = 'idle';
  file: FileOptions | null = null;
  path: string | null = null;
  secondsWritten = 0;

  constructor() {
    NativeRecorder.latest = this;
  }

  enableFileOutput(options: FileOptions): object {
    this.file = options;
    return SUCCESS;
  }

  async start(name?: string): Promise<object> {
    const message = NativeRecorder.nextStartFailure;
    NativeRecorder.nextStartFailure = null;
    if (message) {
      return { status: 'error', message };
    }
    const { file } = this;
    this.path =
      file &&
      `${DIRECTORIES[file.directory]}/${file.subDirectory}/${name}.${EXTENSIONS[file.format]}`;
    this.state = 'recording';
    return SUCCESS;
  }

  async stop(): Promise<object> {
    const wasIdle = this.state === 'idle';
    this.state = 'idle';
    return wasIdle
      ? { status: 'error', message: 'Recorder is not in recording state.' }
      : SUCCESS;
  }

  pause = () => (this.state = 'paused');
  resume = () => (this.state = system.isInCall ? 'paused' : 'recording');
  isPaused = () => this.state === 'paused';
  getCurrentDuration = () => (this.state === 'idle' ? 0 : this.secondsWritten);
  setOnAudioReady = () => SUCCESS;
  clearOnAudioReady = jest.fn();
  setOnError = jest.fn();
  clearOnError = jest.fn();
}
