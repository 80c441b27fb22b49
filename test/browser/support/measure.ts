export type Sound = { samples: Float32Array; sampleRate: number };

const WINDOW_SECONDS = 0.02;
const HOP_SECONDS = 0.004;
const PIP_SPACING_SECONDS = 0.15;
const SEARCH_CENTS = 100;

/** The amplitude of one frequency, under a Hann window. */
function amplitudeAt({ samples, sampleRate }: Sound, hertz: number): number {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, frame) => {
    const weighted =
      sample * (1 - Math.cos((2 * Math.PI * frame) / samples.length));
    const phase = (2 * Math.PI * hertz * frame) / sampleRate;
    real += weighted * Math.cos(phase);
    imaginary += weighted * Math.sin(phase);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

export function excerpt(
  { samples, sampleRate }: Sound,
  fromSeconds: number,
  toSeconds: number,
): Sound {
  return {
    samples: samples.subarray(fromSeconds * sampleRate, toSeconds * sampleRate),
    sampleRate,
  };
}

function windowsOf(sound: Sound): Sound[] {
  const length =
    (sound.samples.length / sound.sampleRate - WINDOW_SECONDS) / HOP_SECONDS;
  return Array.from({ length }, (_, hop) =>
    excerpt(sound, hop * HOP_SECONDS, hop * HOP_SECONDS + WINDOW_SECONDS),
  );
}

/** The seconds at which short tones of this frequency peak. */
export function pipTimes(
  sound: Sound,
  hertz: number,
  minAmplitude: number,
): number[] {
  const amplitudes = windowsOf(sound).map(window => amplitudeAt(window, hertz));
  const reach = PIP_SPACING_SECONDS / HOP_SECONDS;
  return amplitudes.flatMap((amplitude, hop) =>
    amplitude > minAmplitude &&
    amplitude ===
      Math.max(...amplitudes.slice(Math.max(0, hop - reach), hop + reach))
      ? hop * HOP_SECONDS + WINDOW_SECONDS / 2
      : [],
  );
}

/** The strongest tone within a semitone of `hertz`. */
export function toneNear(
  sound: Sound,
  hertz: number,
): { cents: number; amplitude: number } {
  return Array.from(
    { length: 2 * SEARCH_CENTS + 1 },
    (_, step) => step - SEARCH_CENTS,
  )
    .map(cents => ({
      cents,
      amplitude: amplitudeAt(sound, hertz * 2 ** (cents / 1200)),
    }))
    .reduce((best, tone) => (tone.amplitude > best.amplitude ? tone : best));
}

export function longestSilenceMs({ samples, sampleRate }: Sound): number {
  let longest = 0;
  let run = 0;
  for (const sample of samples) {
    run = Math.abs(sample) < 0.002 ? run + 1 : 0;
    longest = Math.max(longest, run);
  }
  return (longest * 1000) / sampleRate;
}

/** How closely the sound repeats, at the best whole number of samples within 5 ms of `seconds`. */
export function repeatError(
  { samples, sampleRate }: Sound,
  seconds: number,
): number {
  let least = Infinity;
  for (
    let lag = Math.round((seconds - 0.005) * sampleRate);
    lag < (seconds + 0.005) * sampleRate;
    lag++
  ) {
    let worst = 0;
    for (let frame = lag; frame < samples.length && worst < least; frame++) {
      worst = Math.max(worst, Math.abs(samples[frame] - samples[frame - lag]));
    }
    least = Math.min(least, worst);
  }
  return least;
}
