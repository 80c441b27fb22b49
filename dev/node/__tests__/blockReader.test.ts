import { SAMPLE_RATE } from '../../../src/analysis/frames';
import type { AudioReader } from '../../../src/audio/reader';
import { readingInBlocks } from '../blockReader';

test.each([0.5, 29.99, 400])(
  '%d s read as the file does, across lanes and blocks, then silence',
  async seconds => {
    const frameCount = Math.round(seconds * SAMPLE_RATE);
    const sampleAt = (frame: number) => (frame < frameCount ? frame + 1 : 0);
    const read = readingInBlocks({
      index: { channels: 1, durationMs: 1000 * seconds },
      async readInto([row], start) {
        for (let i = 0; i < row.length && start + i < frameCount; i++) {
          row[i] = sampleAt(start + i);
        }
      },
    } as AudioReader);

    const end = frameCount + 2048;
    const step = 25 * SAMPLE_RATE;
    for (let start = 0; start < end; start += step) {
      const row = new Float32Array(Math.min(step, end - start)).fill(-1);
      await read([row], start);
      expect(row.findIndex((sample, i) => sample !== sampleAt(start + i))).toBe(
        -1,
      );
    }
  },
);
