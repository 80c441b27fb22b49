/** Everything that differs between a phone, the browser and a test. */
import type { Compute } from './compute';
import type { Database } from './database';
import type { AudioDecoder } from './decoder';
import type { FilePicker, Files } from './files';
import type { MediaSession } from './mediaSession';
import type { ModelRunner } from './model';
import type { AudioOutput } from './output';
import type { PostureSource } from './posture';
import type { MicrophonePermission, Recorder } from './recorder';
import type {
  BackgroundWork,
  KeepAwake,
  Preferences,
  ShareSheet,
} from './system';

export interface Services {
  background: BackgroundWork;
  compute: Compute;
  database: Database;
  decoder: AudioDecoder;
  files: Files;
  keepAwake: KeepAwake;
  mediaSession: MediaSession;
  microphone: MicrophonePermission;
  model: ModelRunner;
  newUuid(): string;
  output: AudioOutput;
  picker: FilePicker;
  posture: PostureSource;
  preferences: Preferences;
  recorder: Recorder;
  shareSheet: ShareSheet;
}
