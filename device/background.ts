import BackgroundTimer from 'react-native-background-timer';
import type { BackgroundWork } from '../src/services/system';

export function createBackgroundWork(): BackgroundWork {
  // The library has one lock, and its first `stop` releases it.
  let running = 0;
  return {
    async run(work) {
      running += 1;
      BackgroundTimer.start();
      try {
        return await work();
      } finally {
        running -= 1;
        if (running === 0) {
          BackgroundTimer.stop();
        }
      }
    },
  };
}
