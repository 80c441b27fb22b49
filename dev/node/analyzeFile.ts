import { analyzeAudio } from '../../src/analysis/analyzeAudio';
import type { AudioIndex } from '../../src/audio/audioIndex';
import { checkAudio } from '../../src/audio/checkAudio';
import { createAudioReader, type AudioReader } from '../../src/audio/reader';
import type { Chart } from '../../src/chart/types';
import type { ModelRunner } from '../../src/services/model';
import { createInlineCompute } from './compute';
import { createDecoder } from './decoder';
import { createFiles } from './files';

export type FileAnalysis = {
  index: AudioIndex;
  chart: Chart;
  timingMs: { decode: number; analysis: number };
};

/** Rejects as an import would. */
export async function openAudioFile(file: string): Promise<AudioReader> {
  const services = { files: createFiles(), decoder: createDecoder() };
  return createAudioReader(services, file, await checkAudio(services, file));
}

/** Here the model waits for the decoder, so that neither's time hides the other's. */
export async function analyzeFile(
  model: ModelRunner,
  file: string,
): Promise<FileAnalysis> {
  const startedMs = performance.now();
  const reader = await openAudioFile(file);
  let decodeMs = performance.now() - startedMs;
  let pendingReads = 0;
  let decodingSinceMs = 0;
  let decoding: Promise<unknown> = Promise.resolve();

  const chart = await analyzeAudio(
    {
      model: { run: inputs => decoding.then(() => model.run(inputs)) },
      compute: createInlineCompute(),
    },
    {
      ...reader,
      readInto(...range) {
        if (pendingReads++ === 0) {
          decodingSinceMs = performance.now();
        }
        const read = reader.readInto(...range);
        decoding = Promise.allSettled([decoding, read]).then(() => {
          if (--pendingReads === 0) {
            decodeMs += performance.now() - decodingSinceMs;
          }
        });
        return decoding.then(() => read);
      },
    },
  );
  const analysisMs = performance.now() - startedMs - decodeMs;
  return {
    index: reader.index,
    chart,
    timingMs: {
      decode: Math.round(decodeMs),
      analysis: Math.round(analysisMs),
    },
  };
}
