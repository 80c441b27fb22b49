import type { KeyAndTempo } from '../chart/types';

export type AnalysisState = 'pending' | 'analyzing' | 'done' | 'failed';

/** What the Player saves as the user practises. */
export type PracticeSettings = {
  capo: number;
  transpose: number;
  lastPositionMs: number;
  capoSuggestionDismissed: boolean;
  loop: { startMs: number; endMs: number } | null;
  speedPercent: number;
  trainerEnabled: boolean;
  countInEnabled: boolean;
};

/** Its key and tempo include the user's corrections. */
export type Project = KeyAndTempo &
  PracticeSettings & {
    id: string;
    name: string;
    createdAt: string;
    /** Null until the Player first opens it. */
    openedAt: string | null;
    sourceType: 'import' | 'recording';
    audioPath: string;
    originalFormat: string;
    durationMs: number;
    channels: 1 | 2;
    sampleRate: number;
    analysisState: AnalysisState;
    failureReason: string | null;
  };
