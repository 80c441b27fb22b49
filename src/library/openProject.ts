import type { AppThunk, RootState } from '../app/store';
import type { AudioIndex } from '../audio/audioIndex';
import type { Database } from '../services/database';
import { selectProject } from './librarySlice';
import { saveCorrections, savePractice } from './saving';
import { readAudioIndex } from './storage/audioIndexes';
import { readCharts, type Charts } from './storage/charts';
import type { Project } from './types';

export type OpenedProject = Charts & {
  project: Project;
  audioIndex: AudioIndex;
  /** A backup can restore the database without the audio. */
  audioMissing: boolean;
};

type Reading = { id: string; stored: Promise<[AudioIndex, Charts]> };

/** A head start lapses with any change to the library. */
const headStarts = new WeakMap<RootState['library'], Reading>();

function startReading(database: Database, id: string): Reading {
  return {
    id,
    stored: Promise.all([
      readAudioIndex(database, id),
      readCharts(database, id),
    ]),
  };
}

/** Uses the time for which a finger rests on a song. */
export function prepareProject(id: string): AppThunk {
  return (_, getState, { database }) => {
    const reading = startReading(database, id);
    // Only an opening reports the failure.
    reading.stored.catch(() => {});
    headStarts.set(getState().library, reading);
  };
}

/** Reads everything that the Player needs, without touching the audio itself. */
export function openProject(id: string): AppThunk<Promise<OpenedProject>> {
  return async (dispatch, getState, { database, files }) => {
    const project = selectProject(getState(), id);
    if (!project) {
      throw new Error('This song is no longer in your library.');
    }
    const headStart = headStarts.get(getState().library);
    headStarts.delete(getState().library);
    const { stored } =
      headStart?.id === id ? headStart : startReading(database, id);
    const [[audioIndex, charts], audioBytes] = await Promise.all([
      stored,
      files.size(project.audioPath),
    ]);

    void dispatch(savePractice(id, { openedAt: new Date().toISOString() }));
    const unsaved = getState().library.unsavedCorrections[id];
    if (unsaved !== undefined) {
      charts.corrected = unsaved;
      void dispatch(saveCorrections(id, unsaved));
    }
    return {
      ...charts,
      project,
      audioIndex,
      audioMissing: audioBytes === null,
    };
  };
}
