export type Pcm = { channels: Float32Array[]; sampleRate: number };

export const DEFAULT_SAMPLE_RATE = 22_050;

export function silence(
  seconds: number,
  sampleRate = DEFAULT_SAMPLE_RATE,
): Pcm {
  return {
    channels: [new Float32Array(Math.round(seconds * sampleRate))],
    sampleRate,
  };
}

/** One after another. They share a sample rate and a channel count. */
export function join(...sounds: Pcm[]): Pcm {
  const length = sounds.reduce(
    (sum, sound) => sum + sound.channels[0].length,
    0,
  );
  const channels = sounds[0].channels.map((_, channel) => {
    const joined = new Float32Array(length);
    let offset = 0;
    for (const sound of sounds) {
      joined.set(sound.channels[channel], offset);
      offset += sound.channels[channel].length;
    }
    return joined;
  });
  return { ...sounds[0], channels };
}

/** One channel for each gain: `pan(sound, 1, -1)` is opposite-phase stereo. */
export function pan(mono: Pcm, ...gains: number[]): Pcm {
  return {
    ...mono,
    channels: gains.map(gain => mono.channels[0].map(sample => sample * gain)),
  };
}
