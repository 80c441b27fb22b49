import { createInlineCompute } from '../../../dev/node/compute';
import { createMemoryFiles } from '../../../test/standIns/files';
import { createFixedModel } from '../../../test/standIns/model';
import { join, silence, strum } from '../../../test/synth';
import type { AudioReader } from '../../audio/reader';
import type { Chart } from '../../chart/types';
import { StorageFullError } from '../../services/errors';
import type { ModelRunner, Tensor } from '../../services/model';
import { analyzeAudio, type AnalysisProgress } from '../analyzeAudio';
import { AnalysisCancelledError } from '../cancellation';
import { FRAME_SAMPLES, SAMPLE_RATE } from '../frames';
import { readerOf, realModel } from './support';

const compute = createInlineCompute();
const never = (): Promise<never> => new Promise(() => {});

/** Stereo in which each sample tells its own place: the left counts up, and the right down. */
async function countingReader(seconds: number): Promise<AudioReader> {
  const reader = await readerOf(silence(1));
  return {
    ...reader,
    index: { ...reader.index, channels: 2, durationMs: 1000 * seconds },
    readInto: jest.fn(async ([left, right], start) => {
      for (let i = 0; i < left.length; i++) {
        left[i] = start + i;
        right[i] = -left[i];
      }
    }),
  };
}

function samplesRead(reader: AudioReader): number {
  return jest
    .mocked(reader.readInto)
    .mock.calls.reduce((sum, [[left]]) => sum + left.length, 0);
}

describe('windows', () => {
  test.each([30, 63, 130])(
    '%d s are decoded once, and heard in overlapping windows',
    async seconds => {
      const reader = await countingReader(seconds);
      const heard: Tensor[] = [];
      const model: ModelRunner = {
        run(inputs) {
          heard.push({ ...inputs.audio, data: inputs.audio.data.slice() });
          return createFixedModel().run(inputs);
        },
      };
      await analyzeAudio({ model, compute }, reader);

      const length =
        FRAME_SAMPLES * Math.ceil((seconds * SAMPLE_RATE) / FRAME_SAMPLES);
      expect(samplesRead(reader)).toBe(length);
      let end = 1;
      for (const { data, dims } of heard) {
        const [start, size] = [data[0], dims[1]];
        expect(start).toBeLessThan(end);
        expect(size).toBeLessThan(75 * SAMPLE_RATE);
        expect(
          data.every(
            (sample, i) => sample === (i < size ? start + i : size - start - i),
          ),
        ).toBe(true);
        end = start + size;
      }
      expect(end).toBe(length);
    },
  );

  test('the next minute, and no more, is decoded while the model runs', async () => {
    const reader = await countingReader(7200);
    void analyzeAudio({ model: { run: never }, compute }, reader);
    await new Promise(resolve => setImmediate(resolve));
    expect(Math.round(samplesRead(reader) / SAMPLE_RATE / 60)).toBe(2);
  });

  test('a decoder that fails midway fails the analysis', async () => {
    const reader = await countingReader(130);
    const failing: AudioReader = {
      ...reader,
      readInto: (output, start, rate) =>
        start > 0
          ? Promise.reject(new Error('Damaged'))
          : reader.readInto(output, start, rate),
    };
    await expect(
      analyzeAudio({ model: createFixedModel(), compute }, failing),
    ).rejects.toThrow('Damaged');
  });
});

test('progress rises through the three stages', async () => {
  const reports: AnalysisProgress[] = [];
  await analyzeAudio(
    { model: createFixedModel(), compute },
    await countingReader(70),
    {
      onProgress: report => reports.push(report),
    },
  );
  const fractions = reports.map(report => report.fraction);
  expect([...new Set(reports.map(report => report.stage))]).toEqual([
    'Decoding',
    'Chords',
    'Key and tempo',
  ]);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test.each(['decoder', 'model', 'compute'])(
  'cancelling does not wait for the %s',
  async busy => {
    const controller = new AbortController();
    const hang = (): Promise<never> => {
      setImmediate(() => controller.abort());
      return never();
    };
    const reader = await countingReader(5);
    const analysis = analyzeAudio(
      {
        model: busy === 'model' ? { run: hang } : createFixedModel(),
        compute: busy === 'compute' ? { writeChart: hang } : compute,
      },
      busy === 'decoder' ? { ...reader, readInto: hang } : reader,
      { signal: controller.signal },
    );
    await expect(analysis).rejects.toBeInstanceOf(AnalysisCancelledError);
  },
);

describe('a checkpoint', () => {
  const path = 'checkpoints/song';
  let reader: AudioReader;
  let whole: Awaited<ReturnType<typeof analyze>>;

  async function analyze(
    saved: Uint8Array | null,
    model = realModel,
  ): Promise<{ chart: Chart; runs: number; saved: Uint8Array }> {
    const files = createMemoryFiles(saved ? { [path]: saved.slice() } : {});
    const run = jest.fn(model.run);
    const chart = await analyzeAudio({ model: { run }, compute }, reader, {
      checkpoint: { files, path },
    });
    return {
      chart,
      runs: run.mock.calls.length,
      saved: files.contents.get(path)!,
    };
  }

  beforeAll(async () => {
    // Three windows. The second is heard twice, as its tuning differs.
    reader = await readerOf(
      join(
        strum('G C D Em', { repeat: 6 }),
        strum('Am F C G', { repeat: 8, cents: -35 }),
      ),
    );
    whole = await analyze(null);
  });

  test('resumes after a torn write, to the same chart', async () => {
    const resumed = await analyze(whole.saved.subarray(0, -1000));
    expect(resumed.chart).toEqual(whole.chart);
    expect([whole.runs, resumed.runs]).toEqual([4, 2]);
    expect(Buffer.compare(resumed.saved, whole.saved)).toBe(0);
  });

  test('is not trusted where its bytes have changed', async () => {
    const resumed = await analyze(
      whole.saved.slice().fill(7, -30_000, -29_999),
    );
    expect(resumed.chart).toEqual(whole.chart);
    expect(resumed.runs).toBe(2);
  });

  test('from another model is ignored', async () => {
    const fresh = await analyze(null, createFixedModel());
    expect((await analyze(whole.saved, createFixedModel())).chart).toEqual(
      fresh.chart,
    );
  });

  test('that does not fit fails the analysis', async () => {
    const files = {
      ...createMemoryFiles(),
      write: () => Promise.reject(new StorageFullError()),
    };
    await expect(
      analyzeAudio({ model: createFixedModel(), compute }, reader, {
        checkpoint: { files, path },
      }),
    ).rejects.toThrow('Not enough storage');
  });
});
