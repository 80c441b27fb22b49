import { createMp3Encoder } from 'wasm-media-encoders';
import { joinBytes } from '../../src/audio/containers/bytes';
import { wavHeader } from '../../src/audio/containers/wavHeader';
import type { Pcm } from './pcm';

export function toWav({ channels, sampleRate }: Pcm): Uint8Array {
  const samples = new Int16Array(channels.length * channels[0].length);
  channels.forEach((channel, index) => {
    for (let i = 0; i < channel.length; i++) {
      samples[i * channels.length + index] = 0x7fff * channel[i];
    }
  });
  return joinBytes([
    wavHeader(
      { encoding: 's16le', channels: channels.length, sampleRate },
      samples.byteLength,
    ),
    new Uint8Array(samples.buffer),
  ]);
}

export async function toMp3(
  { channels, sampleRate }: Pcm,
  rate: { bitrate: 128 } | { vbrQuality: number } = { bitrate: 128 },
): Promise<Uint8Array> {
  const encoder = await createMp3Encoder();
  encoder.configure({
    channels: channels.length === 1 ? 1 : 2,
    sampleRate,
    ...rate,
  });
  // The encoder reuses the array that it returns.
  return joinBytes([encoder.encode(channels).slice(), encoder.finalize()]);
}
