import { createDecoder } from '../node/decoder';
import { createFiles } from '../node/files';
import type { HermesTiming } from './jobs/timing';
import { recordNativeResults } from './recordNativeResults';
import { runInHermes } from './vm';

/** Times all the TypeScript that imports and analyses an audio file. It needs ffmpeg. */
export async function timeInHermes(file: string): Promise<HermesTiming> {
  const services = { files: createFiles(), decoder: createDecoder() };
  return runInHermes('timeAnalysis', await recordNativeResults(services, file));
}
