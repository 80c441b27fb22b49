import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { uuid } from 'expo-modules-core';
import type { Services } from '../src/services';
import { createBackgroundWork } from './background';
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

export function createDeviceServices(): Services {
  return {
    background: createBackgroundWork(),
    compute: createCompute(),
    database: createDatabase(),
    decoder: createDecoder(),
    files: createFiles(),
    keepAwake: createKeepAwake(),
    mediaSession: createMediaSession(),
    microphone: createMicrophone(),
    model: createModel(),
    newUuid: uuid.v4,
    output: createOutput(),
    picker: createPicker(),
    posture: createPosture(),
    preferences: createAsyncStorage('preferences'),
    recorder: createRecorder(),
    shareSheet: createShareSheet(),
  };
}
