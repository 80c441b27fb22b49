/** Import and analysis, with the native parts played back from a run in Node. */
import { analyzeAudio } from '../../../src/analysis/analyzeAudio';
import { writeChart } from '../../../src/analysis/charting/writeChart';
import { checkAudio } from '../../../src/audio/checkAudio';
import { createAudioReader } from '../../../src/audio/reader';
import type { Chart } from '../../../src/chart/types';
import type { Tensors } from '../../../src/services/model';
import type { Thread } from '../eventLoop';

const PATH = 'audio/song';

export type NativeResults = {
  /** Bytes between `head` and `tail` read as zeros. */
  file: { size: number; head: Uint8Array; tail: Uint8Array };
  /** Only the model looks at samples, so every decode gives this much silence. */
  longestDecodeFrames: number;
  modelRuns: { name: string; dims: readonly number[]; bytes: Uint8Array }[][];
};

export async function replayAnalysis(
  { file, longestDecodeFrames, modelRuns }: NativeResults,
  nextTask: (thread: Thread) => Promise<void> = async () => {},
): Promise<Chart> {
  const silence = new Float32Array(longestDecodeFrames);
  const later = <T>(value: T): Promise<T> => nextTask('js').then(() => value);
  let runCount = 0;

  const services = {
    files: {
      size: () => later(file.size),
      read: (_path: string, offset: number, length: number) =>
        later(readRange(file, offset, length)),
    },
    decoder: { decode: () => later([silence, silence]) },
  };
  const index = await checkAudio(services, PATH);
  return analyzeAudio(
    {
      model: { run: () => later(tensorsOf(modelRuns[runCount++])) },
      compute: {
        writeChart: hearing =>
          nextTask('worklet').then(() => later(writeChart(hearing))),
      },
    },
    createAudioReader(services, PATH, index),
  );
}

function readRange(
  { size, head, tail }: NativeResults['file'],
  offset: number,
  length: number,
): Uint8Array {
  const end = Math.max(offset, Math.min(size, offset + length));
  const bytes = new Uint8Array(end - offset);
  const tailStart = size - tail.length;
  bytes.set(head.subarray(offset, end));
  if (end > tailStart) {
    const from = Math.max(offset, tailStart);
    bytes.set(tail.subarray(from - tailStart, end - tailStart), from - offset);
  }
  return bytes;
}

function tensorsOf(outputs: NativeResults['modelRuns'][number]): Tensors {
  return Object.fromEntries(
    outputs.map(({ name, dims, bytes }) => [
      name,
      { dims, data: new Float32Array(bytes.buffer) },
    ]),
  );
}
