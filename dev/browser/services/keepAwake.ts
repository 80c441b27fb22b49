import type { KeepAwake } from '../../../src/services/system';

export function createKeepAwake(): KeepAwake {
  let lock: Promise<WakeLockSentinel | null> | null = null;
  return {
    acquire() {
      // The browser refuses on a low battery, and the song should play anyway.
      lock ??= navigator.wakeLock.request('screen').catch(() => null);
    },
    release() {
      void lock?.then(sentinel => sentinel?.release());
      lock = null;
    },
  };
}
