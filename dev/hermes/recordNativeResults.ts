import { analyzeAudio } from '../../src/analysis/analyzeAudio';
import { checkAudio } from '../../src/audio/checkAudio';
import { createAudioReader, type ReaderServices } from '../../src/audio/reader';
import type { AudioDecoder } from '../../src/services/decoder';
import type { ModelRunner } from '../../src/services/model';
import { createInlineCompute } from '../node/compute';
import { loadNodeModel } from '../node/model';
import type { NativeResults } from './jobs/replay';

/** TypeScript only copies PCM samples, so the middle of such a file need not travel. */
const PCM_EDGE_BYTES = 2 ** 22;

/** Imports and analyses a file in Node, keeping what the decoder and the model gave. */
export async function recordNativeResults(
  { files, decoder }: ReaderServices,
  path: string,
): Promise<NativeResults> {
  let longestDecodeFrames = 0;
  const modelRuns: NativeResults['modelRuns'] = [];
  const model = await loadNodeModel();

  const decode: AudioDecoder['decode'] = async (file, sampleRate) => {
    const channels = await decoder.decode(file, sampleRate);
    longestDecodeFrames = Math.max(longestDecodeFrames, channels[0].length);
    return channels;
  };
  const run: ModelRunner['run'] = async inputs => {
    const outputs = await model.run(inputs);
    modelRuns.push(
      Object.entries(outputs).map(([name, { dims, data }]) => ({
        name,
        dims,
        bytes: new Uint8Array(data.slice().buffer),
      })),
    );
    return outputs;
  };

  const services = { files, decoder: { decode } };
  const index = await checkAudio(services, path);
  await analyzeAudio(
    { model: { run }, compute: createInlineCompute() },
    createAudioReader(services, path, index),
  );

  const size = (await files.size(path))!;
  const isPcm = index.format === 'wav' || index.format === 'aiff';
  const head = await files.read(path, 0, isPcm ? PCM_EDGE_BYTES : size);
  const tail = await files.read(
    path,
    Math.max(head.length, size - PCM_EDGE_BYTES),
    PCM_EDGE_BYTES,
  );
  return { file: { size, head, tail }, longestDecodeFrames, modelRuns };
}
