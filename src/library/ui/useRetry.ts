import { useAppDispatch } from '../../app/hooks';
import { MISSING_AUDIO } from '../../audio/errors';
import { relinkAudio } from '../importing';
import { analysisQueued } from '../librarySlice';
import type { Project } from '../types';

/** `start` gives false if the user picked no usable file. */
type Retry = { label: string; start(): Promise<boolean> };

/** Analyses a failed project again, first asking for its file if that is what was missing. */
export function useRetry({ id, failureReason }: Project): Retry {
  const dispatch = useAppDispatch();
  const audioMissing = failureReason === MISSING_AUDIO;
  return {
    label: audioMissing ? 'Pick file' : 'Retry',
    async start() {
      const hasAudio = !audioMissing || (await dispatch(relinkAudio(id)));
      if (hasAudio) {
        dispatch(analysisQueued(id));
      }
      return hasAudio;
    },
  };
}
