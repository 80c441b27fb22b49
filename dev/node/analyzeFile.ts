import { analyzeAudio } from '../../src/analysis/analyzeAudio';
import type { AudioIndex } from '../../src/audio/audioIndex';
import { checkAudio } from '../../src/audio/checkAudio';
import { createAudioReader, type AudioReader } from '../../src/audio/reader';
import type { Chart } from '../../src/chart/types';
import { createInTurn } from '../../src/common/inTurn';
import type { ModelRunner } from '../../src/services/model';
import { readingInBlocks } from './blockReader';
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
  const read = readingInBlocks(reader);
  let decodeMs = performance.now() - startedMs;
  const inTurn = createInTurn();

  const chart = await analyzeAudio(
    {
      model: { run: inputs => inTurn(() => model.run(inputs)) },
      compute: createInlineCompute(),
    },
    {
      ...reader,
      readInto: (output, startFrame) =>
        inTurn(async () => {
          const sinceMs = performance.now();
          await read(output, startFrame);
          decodeMs += performance.now() - sinceMs;
        }),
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
