/** A phone rebuilds a worklet from its code and closure in a runtime with no modules. */
import { createContext, runInContext, type Context } from 'node:vm';
import { join, silence, strum, talk } from '../../../test/synth';
import { writeChart } from '../charting/writeChart';
import { listen } from '../listening/listen';
import { readerOf, realModel } from './support';

type Worklet = {
  name: string;
  __initData?: { code: string };
  __closure?: object;
};

function rebuild(value: unknown, runtime: Context): unknown {
  if (typeof value === 'function') {
    const { name, __initData, __closure } = value as Worklet;
    if (!__initData) {
      throw new Error(`${name} is not a worklet`);
    }
    const rebuilt = runInContext(`(${__initData.code})`, runtime);
    return rebuilt.bind({ __closure: rebuild(__closure, runtime) });
  }
  if (Array.isArray(value)) {
    return value.map(item => rebuild(item, runtime));
  }
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [key, rebuild(item, runtime)]),
    );
  }
  return value;
}

test.each([
  [
    'a rehearsal',
    () =>
      join(
        strum('G D/F# Em7 C5'),
        talk(10),
        strum('Am Dm E7 Am', { beatsPerChord: 3 }),
      ),
  ],
  ['silence', () => silence(1)],
])('the chart of %s is the same in an empty context', async (_, sound) => {
  const hearing = await listen(realModel, await readerOf(sound()));
  const rebuilt = rebuild(writeChart, createContext()) as typeof writeChart;
  expect(rebuilt(hearing)).toEqual(writeChart(hearing));
});

test('a helper without the directive is caught', () => {
  function plain(): number {
    return 1;
  }
  function caller(): number {
    'worklet';
    return plain();
  }
  expect(() => rebuild(caller, createContext())).toThrow(
    'plain is not a worklet',
  );
});
