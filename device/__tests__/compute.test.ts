import { createWorkletRuntime } from 'react-native-worklets';
import { TRACKS, type Hearing } from '../../src/analysis/frames';
import { createCompute } from '../compute';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(() => ({})),
  async runOnRuntimeAsync(
    _runtime: object,
    worklet: (input: unknown) => unknown,
    input: unknown,
  ) {
    if (!('__workletHash' in worklet)) {
      throw new Error(
        'The function passed to `runOnRuntimeAsync` is not a worklet.',
      );
    }
    return worklet(input);
  },
}));

test('charts are written by a worklet, on one runtime made at first use', async () => {
  const tracks = Object.fromEntries(
    TRACKS.map(({ name, width }) => [name, new Uint8Array(width)]),
  );
  const hearing = { ...tracks, durationMs: 90, tuningCents: 0 } as Hearing;
  const compute = createCompute();
  expect(createWorkletRuntime).not.toHaveBeenCalled();

  await compute.writeChart(hearing);
  const { segments } = await compute.writeChart(hearing);
  expect(segments).toMatchObject([{ startMs: 0, endMs: 90, root: null }]);
  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});
