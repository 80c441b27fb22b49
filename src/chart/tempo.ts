import { NONE } from '../theory/names';

export function formatTempo(bpm: number | null): string {
  return bpm === null ? NONE : `≈ ${Math.round(bpm)} BPM`;
}
