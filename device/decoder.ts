import { decodeAudioData } from 'react-native-audio-api';
import type { AudioDecoder } from '../src/services/decoder';

export function createDecoder(): AudioDecoder {
  // Native code reads through a bare pointer, so the bytes must not be collected.
  const beingRead = new Set<ArrayBuffer>();
  return {
    async decode(file, sampleRate) {
      beingRead.add(file);
      try {
        const audio = await decodeAudioData(file, sampleRate);
        return Array.from({ length: audio.numberOfChannels }, (_, channel) =>
          audio.getChannelData(channel),
        );
      } finally {
        beingRead.delete(file);
      }
    },
  };
}
