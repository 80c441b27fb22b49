import { createMemoryDatabase } from '../../../test/standIns/database';
import {
  createMemoryFiles,
  type MemoryFiles,
} from '../../../test/standIns/files';
import { createTestServices } from '../../../test/standIns/services';
import { silence, toWav } from '../../../test/synth';
import { createAppStore, type AppStore } from '../../app/store';
import type { Services } from '../../services';
import type { Database } from '../../services/database';
import type { PickedFile } from '../../services/files';
import { importAudio } from '../importing';
import {
  analysisQueued,
  selectMatches,
  selectStatus,
  type ProjectStatus,
} from '../librarySlice';
import { openLibrary } from '../openLibrary';
import type { Project } from '../types';

/** What outlasts the app. */
export type Storage = { files: MemoryFiles; database: Database };

export type TestApp = AppStore & {
  services: Services;
  names(query?: string): string[];
  project(id: string): Project;
  status(id: string): ProjectStatus;
  /** The reason in the failure banner. */
  failure(): string | undefined;
  /** Chooses what the picker returns from now on. */
  pick(name: string, bytes: Uint8Array): void;
  importFile(name: string, bytes?: Uint8Array): Promise<string>;
  analyze(id: string): Promise<string>;
  until(condition: () => boolean): Promise<void>;
};

export function wavOf(seconds: number): Uint8Array {
  return toWav(silence(seconds));
}

export function createStorage(): Storage {
  return { files: createMemoryFiles(), database: createMemoryDatabase() };
}

export function storedPaths({ files }: Storage): string[] {
  return [...files.contents.keys()].sort();
}

/** Starts the app without its screens. Launching again on the same storage is a restart. */
export async function launch(
  storage = createStorage(),
  overrides: Partial<Services> = {},
): Promise<TestApp> {
  let picked: PickedFile | null = null;
  const services = createTestServices({
    ...storage,
    picker: { pickAudio: async () => picked },
    ...overrides,
  });
  const store = createAppStore(services);
  const { dispatch, getState } = store;
  const app: TestApp = {
    ...store,
    services,
    names: (query = '') =>
      selectMatches(getState(), query).map(({ name }) => name),
    project: id => getState().library.projects[id],
    status: id => selectStatus(getState(), app.project(id)),
    failure: () => getState().library.failure?.reason,
    pick(name, bytes) {
      picked = storage.files.offer(name, bytes);
    },
    async importFile(name, bytes = wavOf(5)) {
      app.pick(name, bytes);
      return (await dispatch(importAudio()))!;
    },
    async analyze(id) {
      dispatch(analysisQueued(id));
      await app.until(() => !getState().library.queue.includes(id));
      return id;
    },
    until: condition =>
      new Promise(resolve => {
        const check = (): void => (condition() ? resolve() : undefined);
        store.subscribe(check);
        check();
      }),
  };
  await dispatch(openLibrary());
  return app;
}
