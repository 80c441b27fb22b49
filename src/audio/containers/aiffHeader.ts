import { ascii, bigEndian, joinBytes } from './bytes';
import { bytesPerFrame, bytesPerSample, type PcmFormat } from './pcm/encodings';
import { toFloat80 } from './pcm/float80';

/** Big-endian samples keep an AIFF wrapper, so that the decoder swaps the bytes. */
export function aiffHeader(
  format: PcmFormat,
  dataBytes: number,
): Uint8Array<ArrayBuffer> {
  const bits = bytesPerSample(format.encoding) * 8;
  const isFloat = format.encoding.startsWith('f');
  const common = joinBytes([
    bigEndian(format.channels, 2),
    bigEndian(Math.floor(dataBytes / bytesPerFrame(format)), 4),
    bigEndian(bits, 2),
    toFloat80(format.sampleRate),
    isFloat ? ascii(`fl${bits}\0\0`) : [],
  ]);
  const form = joinBytes([
    ascii(isFloat ? 'AIFC' : 'AIFF'),
    ascii('COMM'),
    bigEndian(common.length, 4),
    common,
    ascii('SSND'),
    bigEndian(8 + dataBytes, 4),
    bigEndian(0, 8),
  ]);
  return joinBytes([
    ascii('FORM'),
    bigEndian(form.length + dataBytes, 4),
    form,
  ]);
}
