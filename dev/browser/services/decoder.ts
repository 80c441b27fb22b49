import {
  joinBytes,
  textAt,
  totalLength,
} from '../../../src/audio/containers/bytes';
import { parseMp4 } from '../../../src/audio/containers/mp4/parseMp4';
import { readPackets, START } from '../../../src/audio/containers/mp4/packets';
import { wavHeader } from '../../../src/audio/containers/wavHeader';
import type { AudioDecoder } from '../../../src/services/decoder';
import { decodeAlacPacket } from '../../codecs/alac';
import { memorySource } from '../../codecs/memorySource';
import { interleavedFloats, openPcm } from '../../codecs/pcm';

declare const scheduler: { postTask<T>(task: () => T): Promise<T> };

export function createDecoder(): AudioDecoder {
  const contexts: Record<number, OfflineAudioContext> = {};
  return {
    async decode(file, sampleRate) {
      const playable =
        (await convertPcm(file)) ?? (await convertAlac(file)) ?? file;
      contexts[sampleRate] ??= new OfflineAudioContext(1, 1, sampleRate);
      const audio = await contexts[sampleRate].decodeAudioData(playable);
      return Array.from({ length: audio.numberOfChannels }, (_, channel) =>
        audio.getChannelData(channel),
      );
    },
  };
}

/** Chromium reads neither AIFF nor 64-bit samples. */
async function convertPcm(file: ArrayBuffer): Promise<ArrayBuffer | null> {
  const pcm = await openPcm(file);
  const isWav = textAt(new Uint8Array(file), 0) === 'RIFF';
  if (!pcm || (isWav && pcm.encoding !== 'f64le')) {
    return null;
  }
  return floatWav(pcm, [interleavedFloats(pcm)]);
}

async function convertAlac(file: ArrayBuffer): Promise<ArrayBuffer | null> {
  const bytes = new Uint8Array(file);
  const source = memorySource(bytes);
  const audio = textAt(bytes, 4) === 'ftyp' ? await parseMp4(source) : null;
  if (audio?.layout.kind !== 'mp4' || audio.layout.codec !== 'alac') {
    return null;
  }
  const config = Uint8Array.from(audio.layout.codecConfig);
  const { offsets, sizes } = await readPackets(
    source,
    audio.layout,
    START,
    audio.layout.packetCount,
  );
  const samples = [];
  for (const [i, offset] of offsets.entries()) {
    const packet = bytes.subarray(offset, offset + sizes[i]);
    // A task for each packet lets the page draw in between.
    samples.push(
      await scheduler.postTask(() => decodeAlacPacket(config, packet)),
    );
  }
  return floatWav(audio, samples);
}

function floatWav(
  format: { channels: number; sampleRate: number },
  interleaved: Float32Array[],
): ArrayBuffer {
  const data = interleaved.map(samples => new Uint8Array(samples.buffer));
  const header = wavHeader({ ...format, encoding: 'f32le' }, totalLength(data));
  return joinBytes([header, ...data]).buffer;
}
