import type { Measure } from './measures';

/** By folder name: about two points, or two clips, under the scores in docs/model.md. */
export const FLOORS: Record<string, Partial<Record<Measure, number>>> = {
  guitar: { majmin: 83.5, sevenths: 88, key: 83, tempo: 88, beats: 86 },
  'guitar-with-lead': { majmin: 83.5 },
  'single-chords': { majmin: 92.5 },
  'rendered-band': { majmin: 95 },
  songs: { majmin: 84, key: 70, tempo: 90 },
};
