import { interleavedFloats, openPcm } from '../../dev/codecs/pcm';
import type { AudioDecoder } from '../../src/services/decoder';

/** Really decodes WAV and AIFF, with linear resampling. It rejects MP3 and M4A. */
export function createPcmDecoder(): AudioDecoder {
  return {
    async decode(file, sampleRate) {
      const pcm = await openPcm(file);
      if (!pcm) {
        throw new Error('This decoder reads only WAV and AIFF.');
      }
      const { channels, frameCount } = pcm;
      const floats = interleavedFloats(pcm);
      const length = Math.floor((frameCount * sampleRate) / pcm.sampleRate);
      return Array.from({ length: channels }, (_, channel) => {
        const output = new Float32Array(length);
        for (let i = 0; i < length; i++) {
          const position = (i * pcm.sampleRate) / sampleRate;
          const frame = position | 0;
          const before = floats[frame * channels + channel];
          const after = floats[(frame + 1) * channels + channel] ?? before;
          output[i] = before + (after - before) * (position - frame);
        }
        return output;
      });
    },
  };
}
