/** The sample encodings that a WAV can hold. */
const WAV_ENCODINGS = [
  'u8',
  's16le',
  's24le',
  's32le',
  'f32le',
  'f64le',
  'alaw',
  'mulaw',
] as const;

/** Those that only an AIFF can. */
const AIFF_ENCODINGS = [
  's8',
  's16be',
  's24be',
  's32be',
  'f32be',
  'f64be',
] as const;

export const PCM_ENCODINGS = [...WAV_ENCODINGS, ...AIFF_ENCODINGS];

export type WavEncoding = (typeof WAV_ENCODINGS)[number];
export type PcmEncoding = (typeof PCM_ENCODINGS)[number];

export type PcmFormat<Encoding = PcmEncoding> = {
  encoding: Encoding;
  channels: number;
  sampleRate: number;
};

export const WAV_FORMAT_TAGS: Record<WavEncoding, number> = {
  u8: 1,
  s16le: 1,
  s24le: 1,
  s32le: 1,
  f32le: 3,
  f64le: 3,
  alaw: 6,
  mulaw: 7,
};

export function isWavEncoding(encoding: PcmEncoding): encoding is WavEncoding {
  return encoding in WAV_FORMAT_TAGS;
}

export function wavEncodingOf(
  formatTag: number,
  sampleBytes: number,
): WavEncoding | undefined {
  return WAV_ENCODINGS.find(
    encoding =>
      WAV_FORMAT_TAGS[encoding] === formatTag &&
      bytesPerSample(encoding) === sampleBytes,
  );
}

export function bytesPerSample(encoding: PcmEncoding): number {
  return encoding.endsWith('law') ? 1 : parseInt(encoding.slice(1), 10) / 8;
}

export function bytesPerFrame({ encoding, channels }: PcmFormat): number {
  return bytesPerSample(encoding) * channels;
}
