import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../src/services/system';

/** Both calls reject while Android has no activity, and then no screen is ours. */
export function createKeepAwake(): KeepAwake {
  return {
    acquire() {
      activateKeepAwakeAsync().catch(console.warn);
    },
    release() {
      deactivateKeepAwake().catch(console.warn);
    },
  };
}
