import type { AppThunk } from '../app/store';
import type { AudioIndex } from '../audio/audioIndex';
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

/** Reads everything that the Player needs, without touching the audio itself. */
export function openProject(id: string): AppThunk<Promise<OpenedProject>> {
  return async (dispatch, getState, { database, files }) => {
    const project = selectProject(getState(), id);
    if (!project) {
      throw new Error('This song is no longer in your library.');
    }
    const [audioIndex, charts, audioBytes] = await Promise.all([
      readAudioIndex(database, id),
      readCharts(database, id),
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
