import { ascii, joinBytes, littleEndian } from './bytes';
import {
  bytesPerFrame,
  bytesPerSample,
  WAV_FORMAT_TAGS,
  type PcmFormat,
  type WavEncoding,
} from './pcm/encodings';

export const WAV_HEADER_BYTES = 44;

/** What goes before `dataBytes` bytes of interleaved samples to make a WAV. */
export function wavHeader(
  format: PcmFormat<WavEncoding>,
  dataBytes: number,
): Uint8Array<ArrayBuffer> {
  return joinBytes([
    ascii('RIFF'),
    littleEndian(WAV_HEADER_BYTES - 8 + dataBytes, 4),
    ascii('WAVEfmt '),
    littleEndian(16, 4),
    littleEndian(WAV_FORMAT_TAGS[format.encoding], 2),
    littleEndian(format.channels, 2),
    littleEndian(format.sampleRate, 4),
    littleEndian(format.sampleRate * bytesPerFrame(format), 4),
    littleEndian(bytesPerFrame(format), 2),
    littleEndian(bytesPerSample(format.encoding) * 8, 2),
    ascii('data'),
    littleEndian(dataBytes, 4),
  ]);
}
