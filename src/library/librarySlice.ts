import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { AnalysisStage } from '../analysis/analyzeAudio';
import type { Chart } from '../chart/types';
import { searchKeyOf } from './search';
import type { AnalysisState, Project } from './types';

type Failure = { title: string; reason: string };
type Progress = { stage: AnalysisStage; percent: number };
export type ProjectStatus = AnalysisState | 'waiting';

type ImportStage = 'idle' | 'picking' | 'copying';
type Listing = { id: string; searchKey: string };

type LibraryState = {
  /** Start-up is over. It must not run again, as it would sweep an import's copy. */
  isOpen: boolean;
  projects: Record<string, Project>;
  /** Newest first, with names prepared once so that a search only compares. */
  listings: Listing[];
  /** Project ids. The first is being analysed and the rest wait. */
  queue: string[];
  progress: Progress;
  importStage: ImportStage;
  /** Corrections whose save is under way or has failed, by project id. */
  unsavedCorrections: Record<string, Chart | null | undefined>;
  failure: Failure | null;
};

const NOT_STARTED: Progress = { stage: 'Decoding', percent: 0 };
const FINISHED: Progress = { stage: 'Key and tempo', percent: 100 };

const initialState: LibraryState = {
  isOpen: false,
  projects: {},
  listings: [],
  queue: [],
  progress: NOT_STARTED,
  importStage: 'idle',
  unsavedCorrections: {},
  failure: null,
};

function listingOf({ id, name }: Project): Listing {
  return { id, searchKey: searchKeyOf(name) };
}

function leaveQueue(state: LibraryState, id: string): void {
  if (state.queue[0] === id) {
    state.progress = NOT_STARTED;
  }
  state.queue = state.queue.filter(queued => queued !== id);
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    projectsLoaded(state, { payload }: PayloadAction<Project[]>) {
      state.projects = Object.fromEntries(
        payload.map(project => [project.id, project]),
      );
      state.listings = payload.map(listingOf);
    },
    libraryOpened(state) {
      state.isOpen = true;
    },
    projectAdded(state, { payload }: PayloadAction<Project>) {
      const firstOlder = state.listings.findIndex(
        ({ id }) => state.projects[id].createdAt <= payload.createdAt,
      );
      state.listings.splice(
        firstOlder < 0 ? state.listings.length : firstOlder,
        0,
        listingOf(payload),
      );
      state.projects[payload.id] = payload;
    },
    projectChanged(
      state,
      {
        payload: { id, changes },
      }: PayloadAction<{ id: string; changes: Partial<Project> }>,
    ) {
      const project = state.projects[id];
      if (!project) {
        return;
      }
      Object.assign(project, changes);
      if (changes.name !== undefined) {
        state.listings[state.listings.findIndex(listing => listing.id === id)] =
          listingOf(project);
      }
    },
    projectRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state.projects[id];
      delete state.unsavedCorrections[id];
      state.listings = state.listings.filter(listing => listing.id !== id);
      leaveQueue(state, id);
    },
    analysisQueued(state, { payload: id }: PayloadAction<string>) {
      const project = state.projects[id];
      if (
        project &&
        project.analysisState !== 'done' &&
        !state.queue.includes(id)
      ) {
        state.queue.push(id);
      }
    },
    /** Cancels the job if it is still running. */
    analysisDequeued(state, { payload: id }: PayloadAction<string>) {
      leaveQueue(state, id);
    },
    analysisProgressed(state, { payload }: PayloadAction<Progress>) {
      Object.assign(state.progress, payload);
    },
    importStageChanged(state, { payload }: PayloadAction<ImportStage>) {
      state.importStage = payload;
    },
    correctionsHeld(
      state,
      { payload }: PayloadAction<{ id: string; chart: Chart | null }>,
    ) {
      state.unsavedCorrections[payload.id] = payload.chart;
    },
    correctionsSaved(state, { payload: id }: PayloadAction<string>) {
      delete state.unsavedCorrections[id];
    },
    failureReported(state, { payload }: PayloadAction<Failure>) {
      state.failure = payload;
    },
    failureDismissed(state) {
      state.failure = null;
    },
  },
});

export const {
  projectsLoaded,
  libraryOpened,
  projectAdded,
  projectChanged,
  projectRemoved,
  analysisQueued,
  analysisDequeued,
  analysisProgressed,
  importStageChanged,
  correctionsHeld,
  correctionsSaved,
  failureReported,
  failureDismissed,
} = librarySlice.actions;

type State = { library: LibraryState };

export function selectProject(state: State, id: string): Project | undefined {
  return state.library.projects[id];
}

export function selectNamesExcept(state: State, id: string): string[] {
  return Object.values(state.library.projects)
    .filter(project => project.id !== id)
    .map(project => project.name);
}

export const selectMatches = createSelector(
  [
    (state: State) => state.library.projects,
    (state: State) => state.library.listings,
    (_: State, query: string) => searchKeyOf(query),
  ],
  (projects, listings, wanted) =>
    listings
      .filter(({ searchKey }) => searchKey.includes(wanted))
      .map(({ id }) => projects[id]),
);

export function selectIsImporting(state: State): boolean {
  return state.library.importStage === 'copying';
}

/** The queue answers Cancel and Retry at once, while the saved state follows a write later. */
export function selectStatus(
  state: State,
  { id, analysisState }: Project,
): ProjectStatus {
  const place = state.library.queue.indexOf(id);
  if (place >= 0 && analysisState !== 'done') {
    return place === 0 ? 'analyzing' : 'waiting';
  }
  return analysisState === 'analyzing' ? 'pending' : analysisState;
}

export function selectProgress(state: State, status?: ProjectStatus): Progress {
  if (status === 'analyzing') {
    return state.library.progress;
  }
  return status === 'done' ? FINISHED : NOT_STARTED;
}
