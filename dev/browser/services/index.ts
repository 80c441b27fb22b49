import type { Services } from '../../../src/services';
import { createCompute } from './compute';
import { createDatabase } from './database';
import { createDecoder } from './decoder';
import { createFiles } from './files';
import { createKeepAwake } from './keepAwake';
import { createMediaSession } from './mediaSession';
import { createMicrophone } from './microphone';
import { createModel } from './model';
import { createOutput } from './output';
import { createPicker } from './picker';
import { createPosture } from './posture';
import { createRecorder } from './recorder';
import { createShareSheet } from './shareSheet';

export function createBrowserServices(): Services {
  const files = createFiles();
  return {
    // A hidden tab keeps its workers running without being asked.
    background: { run: work => work() },
    compute: createCompute(),
    database: createDatabase(),
    decoder: createDecoder(),
    files,
    keepAwake: createKeepAwake(),
    mediaSession: createMediaSession(),
    microphone: createMicrophone(),
    model: createModel(),
    newUuid: () => crypto.randomUUID(),
    output: createOutput(),
    picker: createPicker(),
    posture: createPosture(),
    preferences: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    recorder: createRecorder(files),
    shareSheet: createShareSheet(),
  };
}
