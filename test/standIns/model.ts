import { FRAME_SAMPLES, STEPS_PER_FRAME } from '../../src/analysis/frames';
import type { ModelRunner, Tensor } from '../../src/services/model';

const BEAT_FRAMES = 6;
const CHORD_FRAMES = 4 * BEAT_FRAMES;
const G = [7, 11, 2];
const C = [0, 4, 7];

/** Whatever the audio, it hears G and C in turn for 2.2 s each, in G major at 108 BPM. */
export function createFixedModel(): ModelRunner {
  return {
    async run({ audio }) {
      const frames = audio.dims[1] / FRAME_SAMPLES;
      function track(
        width: number,
        onesAt: (frame: number) => number[],
      ): Tensor {
        const data = new Float32Array(frames * width);
        for (let frame = 0; frame < frames; frame++) {
          onesAt(frame).forEach(index => (data[frame * width + index] = 1));
        }
        return { data, dims: [frames, width] };
      }
      return {
        chords: track(25, rootAt),
        bass: track(12, rootAt),
        change: track(1, every(CHORD_FRAMES)),
        chroma: track(12, tonesAt),
        keyChroma: track(12, () => G),
        tuning: track(2, () => [0]),
        onset: track(STEPS_PER_FRAME, every(BEAT_FRAMES)),
        downbeat: track(STEPS_PER_FRAME, every(CHORD_FRAMES)),
      };
    },
  };
}

function tonesAt(frame: number): number[] {
  return frame % (2 * CHORD_FRAMES) < CHORD_FRAMES ? G : C;
}

function rootAt(frame: number): number[] {
  return tonesAt(frame).slice(0, 1);
}

function every(period: number): (frame: number) => number[] {
  return frame => (frame % period === 0 ? [0] : []);
}
