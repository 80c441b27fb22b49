import type { AudioReader } from '../audio/reader';
import type { Chart } from '../chart/types';
import type { Services } from '../services';
import { unlessCancelled } from './cancellation';
import type { CheckpointFile } from './listening/checkpoint';
import { listen } from './listening/listen';

/** Where the Chords stage begins and ends on the progress bar. */
const CHORDS_FROM = 0.02;
const CHORDS_TO = 0.92;

export type AnalysisStage = 'Decoding' | 'Chords' | 'Key and tempo';

/** `fraction` is of the whole analysis, and never falls. */
export type AnalysisProgress = { stage: AnalysisStage; fraction: number };

export type AnalysisOptions = {
  /** Aborting rejects at once, with `AnalysisCancelledError`. */
  signal?: AbortSignal;
  onProgress?: (progress: AnalysisProgress) => void;
  /** Resumed from if it exists. The caller removes it once the chart is safe. */
  checkpoint?: CheckpointFile;
};

export async function analyzeAudio(
  { model, compute }: Pick<Services, 'model' | 'compute'>,
  reader: AudioReader,
  { signal, onProgress, checkpoint }: AnalysisOptions = {},
): Promise<Chart> {
  onProgress?.({ stage: 'Decoding', fraction: 0 });
  const hearing = await listen(model, reader, {
    signal,
    checkpoint,
    onHeard: share =>
      onProgress?.({
        stage: 'Chords',
        fraction: CHORDS_FROM * (1 - share) + CHORDS_TO * share,
      }),
  });
  onProgress?.({ stage: 'Key and tempo', fraction: CHORDS_TO });
  const chart = await unlessCancelled(signal, () =>
    compute.writeChart(hearing),
  );
  onProgress?.({ stage: 'Key and tempo', fraction: 1 });
  return chart;
}
