import type { FileAnalysis } from '../node/analyzeFile';

/** The fields that `analyze` prints, in their order. */
export function analyzeReport({
  index,
  chart,
  timingMs,
}: FileAnalysis): Record<string, unknown> {
  return {
    durationMs: index.durationMs,
    channels: index.channels,
    sampleRate: index.sampleRate,
    keyRoot: chart.keyRoot,
    keyMode: chart.keyMode,
    tempoBpm: chart.tempoBpm,
    tuningCents: chart.tuningCents,
    segments: chart.segments.map(
      ({ startMs, endMs, root, quality, bass, confidence }) => ({
        startMs,
        endMs,
        root,
        quality,
        bass,
        confidence,
      }),
    ),
    beatsMs: chart.beatsMs,
    parts: chart.parts.map(
      ({ startMs, endMs, keyRoot, keyMode, tempoBpm }) => ({
        startMs,
        endMs,
        keyRoot,
        keyMode,
        tempoBpm,
      }),
    ),
    timingMs,
  };
}
