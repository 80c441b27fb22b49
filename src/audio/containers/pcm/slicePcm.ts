import type { AudioIndex, PcmLayout } from '../../audioIndex';
import { aiffHeader } from '../aiffHeader';
import { joinBytes } from '../bytes';
import type { ByteSource } from '../source';
import type { Range, Slice } from '../types';
import { wavHeader } from '../wavHeader';
import { bytesPerFrame, isWavEncoding } from './encodings';

export async function slicePcm(
  source: ByteSource,
  { channels, sampleRate }: AudioIndex,
  { encoding, dataOffset }: PcmLayout,
  frames: Range,
): Promise<Slice> {
  const format = { encoding, channels, sampleRate };
  const samples = await source.read(
    dataOffset + frames.start * bytesPerFrame(format),
    (frames.end - frames.start) * bytesPerFrame(format),
  );
  const header = isWavEncoding(encoding)
    ? wavHeader({ ...format, encoding }, samples.length)
    : aiffHeader(format, samples.length);
  return { file: joinBytes([header, samples]), frames };
}
