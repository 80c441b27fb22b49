import type { AudioIndex } from './audioIndex';
import { AudioRejectedError, DamagedAudioError } from './errors';
import { indexAudio } from './indexAudio';
import { createAudioReader, type ReaderServices } from './reader';

const TRIAL_RATE_HZ = 22_050;
const TRIAL_FRAMES = 2048;

/** The whole import check: the file is indexed, within the limits, and decodes. */
export async function checkAudio(
  services: ReaderServices,
  path: string,
): Promise<AudioIndex> {
  const index = await indexAudio(services.files, path);
  try {
    await createAudioReader(services, path, index).read(
      0,
      TRIAL_FRAMES,
      TRIAL_RATE_HZ,
    );
  } catch (error) {
    throw error instanceof DamagedAudioError
      ? new AudioRejectedError('unreadable')
      : error;
  }
  return index;
}
