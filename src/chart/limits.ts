/** These hold for a detected chart and for a corrected one. */
export const MIN_SEGMENT_MS = 250;
export const MIN_TEMPO_BPM = 40;
export const MAX_TEMPO_BPM = 220;
