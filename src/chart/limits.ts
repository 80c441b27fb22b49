/** These hold for a detected chart and for a corrected one. */
export const MIN_SEGMENT_MS = 250;
export const MIN_TEMPO_BPM = 40;
export const MAX_TEMPO_BPM = 220;

/** Slower than any tempo: beats further apart have an unsure stretch between them. */
export const LONGEST_BEAT_MS = 2000;
