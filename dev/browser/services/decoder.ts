import { joinBytes } from '../../../src/audio/containers/bytes';
import { isWavEncoding } from '../../../src/audio/containers/pcm/encodings';
import { wavHeader } from '../../../src/audio/containers/wavHeader';
import type { AudioDecoder } from '../../../src/services/decoder';
import { interleavedFloats, openPcm } from '../../pcm';

export function createDecoder(): AudioDecoder {
  return {
    async decode(file, sampleRate) {
      const context = new OfflineAudioContext(1, 1, sampleRate);
      const audio = await context.decodeAudioData(await forChromium(file));
      return Array.from({ length: audio.numberOfChannels }, (_, channel) =>
        audio.getChannelData(channel),
      );
    },
  };
}

/** Chromium reads neither AIFF nor 64-bit samples, so those become a float WAV. */
async function forChromium(file: ArrayBuffer): Promise<ArrayBuffer> {
  const pcm = await openPcm(file);
  if (!pcm || (isWavEncoding(pcm.encoding) && pcm.encoding !== 'f64le')) {
    return file;
  }
  const samples = new Uint8Array(interleavedFloats(pcm).buffer);
  const header = wavHeader({ ...pcm, encoding: 'f32le' }, samples.length);
  return joinBytes([header, samples]).buffer;
}
