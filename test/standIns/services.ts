import { randomUUID } from 'node:crypto';
import { createInlineCompute } from '../../dev/node/compute';
import type { Services } from '../../src/services';
import type { Posture } from '../../src/services/posture';
import { createMemoryDatabase } from './database';
import { createPcmDecoder } from './decoder';
import { createMemoryFiles } from './files';
import { createTestMediaSession } from './mediaSession';
import { createFixedModel } from './model';
import { createTestOutput } from './output';
import { createTestMicrophone, createTestRecorder } from './recorder';

const UNKNOWN_POSTURE: Posture = { state: 'unknown' };

export function createTestServices(
  overrides: Partial<Services> = {},
): Services {
  const files = overrides.files ?? createMemoryFiles();
  const preferences = new Map<string, string>();
  return {
    background: { run: work => work() },
    compute: createInlineCompute(),
    database: createMemoryDatabase(),
    decoder: createPcmDecoder(),
    files,
    keepAwake: { acquire: jest.fn(), release: jest.fn() },
    mediaSession: createTestMediaSession(),
    microphone: createTestMicrophone(),
    model: createFixedModel(),
    newUuid: randomUUID,
    output: createTestOutput(),
    picker: { pickAudio: async () => null },
    posture: { current: () => UNKNOWN_POSTURE, subscribe: () => () => {} },
    preferences: {
      getItem: async key => preferences.get(key) ?? null,
      setItem: async (key, value) => {
        preferences.set(key, value);
      },
    },
    recorder: createTestRecorder(files),
    shareSheet: { share: jest.fn() },
    ...overrides,
  };
}
