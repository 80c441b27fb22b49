import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlaybackStatus } from '../audio/playback/types';
import type { Span } from '../chart/lookups';
import type { Chart } from '../chart/types';
import type { PracticeSettings, Project } from '../library/types';

/** The position changes every frame, so it stays out of the store. */
export type Practice = Omit<PracticeSettings, 'lastPositionMs'>;

export type SheetName =
  | 'menu'
  | 'estimate'
  | 'speed'
  | 'chord'
  | 'songChords'
  | 'keyTempo'
  | 'parts'
  | 'share'
  | 'rename'
  | 'restore';

type Song = { detected: Chart; corrected: Chart | null; audioMissing: boolean };

type PlayerState = Song & {
  projectId: string;
  durationMs: number;
  /** Earlier values of `corrected`, the latest last. */
  undoStack: (Chart | null)[];
  practice: Practice;
  status: PlaybackStatus;
  /** From the tap on Loop until its last chord is chosen. */
  loopPicking: { first: Span | null } | null;
  /** Shown while an end is dragged; playback gets it on release. */
  loopDraft: Span | null;
  pauseHintShown: boolean;
  sheet: { name: SheetName; atMs: number } | null;
};

const MAX_UNDO_STEPS = 50;

const NO_CHART: Chart = {
  segments: [
    {
      startMs: 0,
      endMs: 1,
      root: null,
      quality: 'maj',
      bass: null,
      confidence: 1,
      alternatives: [],
    },
  ],
  parts: [],
  beatsMs: [],
  beatPlaces: [],
  keyRoot: null,
  keyMode: null,
  tempoBpm: null,
  tuningCents: null,
};

const initialState: PlayerState = {
  projectId: '',
  durationMs: 1,
  detected: NO_CHART,
  corrected: null,
  audioMissing: false,
  undoStack: [],
  practice: {
    capo: 0,
    transpose: 0,
    capoSuggestionDismissed: false,
    loop: null,
    speedPercent: 100,
    trainerEnabled: false,
    countInEnabled: false,
  },
  status: 'paused',
  loopPicking: null,
  loopDraft: null,
  pauseHintShown: false,
  sheet: null,
};

function practiceOf(project: Project): Practice {
  const fields = Object.keys(initialState.practice) as (keyof Practice)[];
  return Object.fromEntries(
    fields.map(field => [field, project[field]]),
  ) as Practice;
}

/** Charts are frozen on the way in, or Immer would walk every segment to freeze it. */
export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    songOpened: (
      _state,
      { payload }: PayloadAction<Song & { project: Project }>,
    ) => ({
      ...initialState,
      projectId: payload.project.id,
      durationMs: payload.project.durationMs,
      detected: Object.freeze(payload.detected),
      corrected: Object.freeze(payload.corrected),
      audioMissing: payload.audioMissing,
      practice: practiceOf(payload.project),
    }),
    songClosed: () => initialState,
    statusChanged(state, { payload }: PayloadAction<PlaybackStatus>) {
      state.status = payload;
      state.pauseHintShown = false;
    },
    practiceChanged(state, { payload }: PayloadAction<Partial<Practice>>) {
      Object.assign(state.practice, payload);
    },
    loopPickingReached(state, { payload: first }: PayloadAction<Span | null>) {
      state.loopPicking = { first };
    },
    loopDrafted(state, { payload }: PayloadAction<Span>) {
      state.loopDraft = payload;
    },
    loopSet(state, { payload }: PayloadAction<Span | null>) {
      state.practice.loop = payload;
      state.loopPicking = null;
      state.loopDraft = null;
    },
    chartCorrected(state, { payload }: PayloadAction<Chart | null>) {
      state.undoStack = [...state.undoStack, state.corrected].slice(
        -MAX_UNDO_STEPS,
      );
      state.corrected = Object.freeze(payload);
    },
    correctionUndone(state) {
      const previous = state.undoStack.pop();
      if (previous !== undefined) {
        state.corrected = previous;
      }
    },
    pauseHintChanged(state, { payload }: PayloadAction<boolean>) {
      state.pauseHintShown = payload;
    },
    sheetChanged(state, { payload }: PayloadAction<PlayerState['sheet']>) {
      state.sheet = payload;
    },
  },
});

export const {
  songOpened,
  songClosed,
  statusChanged,
  practiceChanged,
  loopPickingReached,
  loopDrafted,
  loopSet,
  chartCorrected,
  correctionUndone,
  pauseHintChanged,
  sheetChanged,
} = playerSlice.actions;
