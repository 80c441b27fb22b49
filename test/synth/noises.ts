/** Sounds that hold no chord. */
import { DEFAULT_SAMPLE_RATE, silence, type Pcm } from './pcm';
import { seededNoise } from './random';

const { PI, cos, exp, sin } = Math;
const SYLLABLE_SECONDS = 0.21;
const VOWEL_FORMANTS_HZ = [
  [730, 1090, 2440],
  [530, 1840, 2480],
  [270, 2290, 3010],
  [570, 840, 2410],
  [300, 870, 2240],
];

function generate(seconds: number, sampleAt: (time: number) => number): Pcm {
  const sound = silence(seconds);
  const [samples] = sound.channels;
  for (let i = 0; i < samples.length; i++) {
    samples[i] = sampleAt(i / DEFAULT_SAMPLE_RATE);
  }
  return sound;
}

export function hiss(seconds: number): Pcm {
  const noise = seededNoise(1);
  return generate(seconds, () => 0.3 * noise());
}

export function mainsHum(seconds: number, hertz: 50 | 60): Pcm {
  return generate(seconds, time =>
    [1, 2, 3, 4, 5, 6].reduce(
      (sum, harmonic) =>
        sum + (0.2 / harmonic) * sin(2 * PI * hertz * harmonic * time),
      0,
    ),
  );
}

export function applause(seconds: number): Pcm {
  const noise = seededNoise(2);
  let loudness = 0;
  let sample = 0;
  return generate(seconds, () => {
    loudness = 0.993 * loudness + (noise() > 0.997 ? 0.15 : 0);
    sample = 0.6 * sample + loudness * noise();
    return sample;
  });
}

/** Syllables of uneven length, each a gliding buzz through a vowel's formants. */
export function talk(seconds: number, seed = 3): Pcm {
  const noise = seededNoise(seed);
  let syllable = {
    from: 0,
    length: 0,
    hertz: 0,
    glide: 0,
    formants: [resonator(0)],
  };
  let phase = 0;
  return generate(seconds, time => {
    if (time >= syllable.from + syllable.length) {
      const vowel = VOWEL_FORMANTS_HZ[((noise() + 1) * 2.5) | 0];
      syllable = {
        from: time,
        length: SYLLABLE_SECONDS * (1 + 0.5 * noise()),
        hertz: 130 + 30 * noise(),
        glide: 25 * noise(),
        formants: noise() > 0.7 ? [] : vowel.map(resonator),
      };
    }
    const along = (time - syllable.from) / syllable.length;
    phase =
      (phase +
        (syllable.hertz + syllable.glide * along) / DEFAULT_SAMPLE_RATE) %
      1;
    const buzz = (phase - 0.5 + 0.05 * noise()) * sin(PI * along);
    return syllable.formants.reduce((sum, formant) => sum + formant(buzz), 0);
  });
}

function resonator(hertz: number): (input: number) => number {
  const decay = exp((-PI * 90) / DEFAULT_SAMPLE_RATE);
  const turn = (2 * PI * hertz) / DEFAULT_SAMPLE_RATE;
  const feedback = 2 * decay * cos(turn);
  const gain = 2 * (1 - decay) * sin(turn);
  let last = 0;
  let beforeLast = 0;
  return input => {
    const output = gain * input + feedback * last - decay * decay * beforeLast;
    beforeLast = last;
    last = output;
    return output;
  };
}
