import { strum } from '../../../test/synth';
import { FRAME_SAMPLES, SAMPLE_RATE } from '../frames';
import { readWindow } from '../listening/windows';
import { readerOf } from './support';

test('a reused array keeps nothing of an earlier window past the end of the audio', async () => {
  const reader = await readerOf(strum('G C D', { sampleRate: SAMPLE_RATE }));
  const end = Math.floor(reader.index.frameCount / FRAME_SAMPLES) + 1;
  const [first, second, last] = [32, 16, 0].map(back => ({
    start: end - back - 20,
    end: end - back,
  }));

  const earliest = await readWindow(reader, first);
  const reused = await readWindow(
    reader,
    last,
    await readWindow(reader, second, earliest),
  );
  const fresh = await readWindow(reader, last);
  expect(reused.tensor.data).toBe(earliest.tensor.data);
  expect(
    reused.tensor.data.findIndex(
      (sample, i) => sample !== fresh.tensor.data[i],
    ),
  ).toBe(-1);
});
