import type { Measure } from './measures';

/** By folder name: about two points, or two clips, under the scores in docs/model.md. */
export const FLOORS: Record<string, Partial<Record<Measure, number>>> = {
  guitar: { majmin: 72 },
  'guitar-with-lead': { majmin: 72 },
  'single-chords': { majmin: 72 },
  'rendered-band': { majmin: 72 },
  songs: { majmin: 72 },
};
