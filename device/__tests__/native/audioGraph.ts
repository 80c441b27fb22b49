/** The buffer, queue source and context of react-native-audio-api's C++. */
import { handlers } from './audioEvents';

export class NativeBuffer {
  channels: Float32Array[];
  numberOfChannels: number;

  constructor(numberOfChannels: number, length: number) {
    this.numberOfChannels = numberOfChannels;
    this.channels = Array.from(
      { length: numberOfChannels },
      () => new Float32Array(length),
    );
  }

  getChannelData(channel: number): Float32Array {
    return this.channels[channel];
  }

  /** Ignores where a view starts and ends. */
  copyToChannel(source: Float32Array, channel: number): void {
    this.channels[channel].set(new Float32Array(source.buffer));
  }
}

class NativeQueueSource {
  queued: NativeBuffer[] = [];
  state: 'unscheduled' | 'playing' | 'stopping' = 'unscheduled';
  isConnected = false;
  pitchCorrection = false;
  playbackRate = {
    value: 1,
    setValueAtTime: jest.fn(),
    checkCurveExclusion: () => ({ status: 'success' }),
  };
  detune = { ...this.playbackRate, value: 0 };
  private callbackIds: Record<string, string> = {};

  /** `processNode` returns before it looks at the stop time when the queue is empty. */
  get willBeFreed(): boolean {
    return (
      this.state === 'stopping' && this.isConnected && this.queued.length > 0
    );
  }

  /** What the stretcher takes from the queue for each 128 frames that it plays. */
  get framesPerQuantum(): number {
    return Math.ceil(this.playbackRate.value * 128);
  }

  set onPositionChanged(id: string) {
    this.assignCallback('positionChanged', id);
  }

  set onBufferEnded(id: string) {
    this.assignCallback('bufferEnded', id);
  }

  connect = () => (this.isConnected = true);
  disconnect = () => (this.isConnected = false);
  start = () => (this.state = 'playing');
  stop = () => (this.state = 'stopping');
  enqueueBuffer = (buffer: NativeBuffer) =>
    String(this.queued.push(buffer) - 1);

  private assignCallback(name: string, id: string): void {
    handlers.delete(this.callbackIds[name]);
    this.callbackIds[name] = id;
  }
}

export class NativeContext {
  static all: NativeContext[] = [];
  sampleRate: number;
  state = 'suspended';
  currentTime = 0;
  destination = {};
  sources: NativeQueueSource[] = [];

  constructor(sampleRate: number) {
    this.sampleRate = sampleRate;
    NativeContext.all.push(this);
  }

  resume = async () => (this.state = 'running');
  suspend = async () => (this.state = 'suspended');
  close = async () => (this.state = 'closed');

  createBufferQueueSource(options: object): NativeQueueSource {
    const source = Object.assign(new NativeQueueSource(), options);
    this.sources.push(source);
    return source;
  }
}
