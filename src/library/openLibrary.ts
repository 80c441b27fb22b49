/** Start-up: opens the database, then finishes or clears whatever a kill left half done. */
import type { AppThunk } from '../app/store';
import type { Files } from '../services/files';
import { attempt } from './failures';
import { libraryOpened, projectsLoaded } from './librarySlice';
import { adoptAudio } from './newProject';
import { commitChanges } from './saving';
import { migrate, schemaVersionOf } from './storage/migrate';
import {
  AUDIO_FOLDER,
  audioPathOf,
  CHECKPOINT_FOLDER,
  checkpointPathOf,
  isTakePath,
  RESCUE_FOLDER,
  rescuePathOf,
  TAKE_FOLDER,
} from './storage/paths';
import { readProjects } from './storage/projects';
import { defaultTakeName, keepTake } from './takes';
import type { Project } from './types';

const RESCUED_NAME = 'Recovered audio';

/** Rejects, with no file removed, when the database cannot be read. */
export function openLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _, { database, files }) => {
    // Audio beside a new database has outlived its old one, and must not be swept.
    if ((await schemaVersionOf(database)) === 0) {
      for (const id of await files.list(AUDIO_FOLDER)) {
        await files.move(audioPathOf(id), rescuePathOf(id));
      }
    }
    await migrate(database);
    const projects = await readProjects(database);
    dispatch(projectsLoaded(projects));

    // A failure from here on must not keep users from the songs that they could delete to make room.
    await dispatch(
      attempt("Couldn't tidy the library", async () => {
        await sweep(files, projects);
        await dispatch(recoverAudio());
        for (const { id, analysisState } of projects) {
          if (analysisState === 'analyzing') {
            await dispatch(commitChanges(id, { analysisState: 'pending' }));
          }
        }
      }),
    );
    dispatch(libraryOpened());
  };
}

async function sweep(files: Files, projects: Project[]): Promise<void> {
  const inUse = new Set(
    projects.flatMap(({ id, audioPath, analysisState }) =>
      analysisState === 'done'
        ? [audioPath]
        : [audioPath, checkpointPathOf(id)],
    ),
  );
  for (const folder of [AUDIO_FOLDER, CHECKPOINT_FOLDER]) {
    for (const path of await pathsIn(files, folder)) {
      if (!inUse.has(path)) {
        await files.remove(path);
      }
    }
  }
}

function recoverAudio(): AppThunk<Promise<void>> {
  return async (dispatch, _, { files }) => {
    const createdAt = new Date().toISOString();
    const takePaths = (await pathsIn(files, TAKE_FOLDER)).filter(isTakePath);
    const recoveries: AppThunk<Promise<unknown>>[] = [
      ...takePaths.map(path => keepTake(path, defaultTakeName(path))),
      ...(await files.list(RESCUE_FOLDER)).map(id =>
        adoptAudio(rescuePathOf(id), {
          id,
          name: RESCUED_NAME,
          sourceType: 'import',
          createdAt,
        }),
      ),
    ];
    for (const recovery of recoveries) {
      await dispatch(
        attempt("A recording is safe, but couldn't be added yet", () =>
          dispatch(recovery),
        ),
      );
    }
  };
}

async function pathsIn(files: Files, folder: string): Promise<string[]> {
  return (await files.list(folder)).map(name => `${folder}/${name}`);
}
