/** A project that uses every stored field. The frozen databases hold it too. */
import type { Chart } from '../../chart/types';
import type { PracticeSettings } from '../types';

export const PRACTICE: PracticeSettings = {
  capo: 2,
  transpose: -3,
  lastPositionMs: 1234,
  capoSuggestionDismissed: true,
  loop: { startMs: 0, endMs: 2500 },
  speedPercent: 80,
  trainerEnabled: true,
  countInEnabled: true,
};

export const CORRECTED: Chart = {
  keyRoot: 4,
  keyMode: 'minor',
  tempoBpm: 96.5,
  tuningCents: -12,
  segments: [
    {
      startMs: 0,
      endMs: 2500,
      root: 11,
      quality: '7',
      bass: 6,
      confidence: 0.93,
      alternatives: [{ root: 11, quality: 'maj', bass: null }],
    },
    {
      startMs: 2500,
      endMs: 5000,
      root: null,
      quality: 'maj',
      bass: null,
      confidence: 1,
      alternatives: [],
    },
  ],
  parts: [
    {
      startMs: 0,
      endMs: 2500,
      keyRoot: 4,
      keyMode: 'minor',
      tempoBpm: 96.5,
      name: `Zoë's "bridge" 🎸`,
    },
  ],
  beatsMs: [0, 622, 1244],
  beatPlaces: [1, 2, 3],
};
