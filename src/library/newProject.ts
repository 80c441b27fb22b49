import type { AppThunk } from '../app/store';
import type { AudioIndex } from '../audio/audioIndex';
import { indexAudio } from '../audio/indexAudio';
import { projectAdded, selectNamesExcept, selectProject } from './librarySlice';
import { uniqueName } from './names';
import { audioIndexReplace } from './storage/audioIndexes';
import { audioPathOf } from './storage/paths';
import { projectDelete, projectInsert } from './storage/projects';
import type { PracticeSettings, Project } from './types';

const FIRST_PRACTICE: PracticeSettings = {
  capo: 0,
  transpose: 0,
  lastPositionMs: 0,
  capoSuggestionDismissed: false,
  loop: null,
  speedPercent: 100,
  trainerEnabled: false,
  countInEnabled: false,
};

type Origin = Pick<Project, 'id' | 'name' | 'sourceType' | 'createdAt'>;
type AudioFields = Pick<
  Project,
  'originalFormat' | 'durationMs' | 'channels' | 'sampleRate'
>;

export function audioFieldsOf(index: AudioIndex): AudioFields {
  return {
    originalFormat: index.format,
    durationMs: index.durationMs,
    channels: index.channels,
    sampleRate: index.sampleRate,
  };
}

/** Saves a Pending project, which the caller shows once its audio is in place. */
export function insertProject(
  origin: Origin,
  index: AudioIndex,
): AppThunk<Promise<Project>> {
  return async (_, getState, { database }) => {
    const { id } = origin;
    const project: Project = {
      ...origin,
      ...audioFieldsOf(index),
      ...FIRST_PRACTICE,
      name: uniqueName(origin.name, selectNamesExcept(getState(), id)),
      audioPath: audioPathOf(id),
      openedAt: null,
      analysisState: 'pending',
      failureReason: null,
      keyRoot: null,
      keyMode: null,
      tempoBpm: null,
    };
    // An earlier try may have left its row.
    await database.batch([
      projectDelete(id),
      projectInsert(project),
      audioIndexReplace(id, index),
    ]);
    return project;
  };
}

/**
 * Makes a project of audio that exists nowhere else. The row comes before the
 * move, so the file is never in the swept folder without a project to keep it.
 */
export function adoptAudio(
  path: string,
  origin: Origin,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const interrupted = selectProject(getState(), origin.id);
    const project =
      interrupted ??
      (await dispatch(insertProject(origin, await indexAudio(files, path))));
    await files.move(path, project.audioPath);
    if (!interrupted) {
      dispatch(projectAdded(project));
    }
  };
}
