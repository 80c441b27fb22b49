/** Decodes WAV and AIFF in JavaScript: for tests, and where Chromium cannot. */
import { textAt } from '../../src/audio/containers/bytes';
import { parseAudio } from '../../src/audio/containers/parseAudio';
import {
  bytesPerSample,
  type PcmEncoding,
  type PcmFormat,
} from '../../src/audio/containers/pcm/encodings';
import { memorySource } from './memorySource';

type PcmFile = PcmFormat & { frameCount: number; samples: DataView };

const SAMPLE_READERS: Record<
  PcmEncoding,
  (view: DataView, at: number) => number
> = {
  u8: (view, at) => (view.getUint8(at) - 128) / 2 ** 7,
  s8: (view, at) => view.getInt8(at) / 2 ** 7,
  s16le: (view, at) => view.getInt16(at, true) / 2 ** 15,
  s16be: (view, at) => view.getInt16(at) / 2 ** 15,
  s24le: (view, at) =>
    (view.getInt16(at + 1, true) * 256 + view.getUint8(at)) / 2 ** 23,
  s24be: (view, at) =>
    (view.getInt16(at) * 256 + view.getUint8(at + 2)) / 2 ** 23,
  s32le: (view, at) => view.getInt32(at, true) / 2 ** 31,
  s32be: (view, at) => view.getInt32(at) / 2 ** 31,
  f32le: (view, at) => view.getFloat32(at, true),
  f32be: (view, at) => view.getFloat32(at),
  f64le: (view, at) => view.getFloat64(at, true),
  f64be: (view, at) => view.getFloat64(at),
  alaw: (view, at) => expandALaw(view.getUint8(at) ^ 0x55) / 2 ** 15,
  mulaw: (view, at) => expandMuLaw(view.getUint8(at) ^ 0xff) / 2 ** 15,
};

function expandALaw(code: number): number {
  const exponent = (code >> 4) & 7;
  const step = ((code & 15) << 4) + 8;
  const size = exponent === 0 ? step : (step + 256) << (exponent - 1);
  return code & 0x80 ? size : -size;
}

function expandMuLaw(code: number): number {
  const size = ((((code & 15) << 3) + 132) << ((code >> 4) & 7)) - 132;
  return code & 0x80 ? -size : size;
}

/** Null when `file` is compressed. */
export async function openPcm(file: ArrayBuffer): Promise<PcmFile | null> {
  const bytes = new Uint8Array(file);
  if (!['RIFF', 'FORM'].includes(textAt(bytes, 0))) {
    return null;
  }
  const { layout, channels, sampleRate, frameCount } = await parseAudio(
    memorySource(bytes),
  );
  if (layout.kind !== 'pcm') {
    return null;
  }
  const samples = new DataView(file, layout.dataOffset);
  return {
    encoding: layout.encoding,
    channels,
    sampleRate,
    frameCount,
    samples,
  };
}

export function interleavedFloats(pcm: PcmFile): Float32Array<ArrayBuffer> {
  const readSample = SAMPLE_READERS[pcm.encoding];
  const width = bytesPerSample(pcm.encoding);
  const floats = new Float32Array(pcm.frameCount * pcm.channels);
  for (let i = 0; i < floats.length; i++) {
    floats[i] = readSample(pcm.samples, i * width);
  }
  return floats;
}
