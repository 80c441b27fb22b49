import type { Posture, PostureSource } from '../../../src/services/posture';
import { FOLDS, type Fold } from '../folds';

/** A foldable whose hinge crosses the middle of the window. */
export function createPosture(): PostureSource {
  const listeners = new Set<() => void>();
  let fold: Fold = 'none';
  let posture = postureOf(fold);

  function refresh(): void {
    posture = postureOf(fold);
    listeners.forEach(listener => listener());
  }

  window.addEventListener('resize', refresh);
  window.addEventListener('message', ({ origin, data }) => {
    if (origin === location.origin && FOLDS.includes(data?.fold)) {
      fold = data.fold;
      refresh();
    }
  });

  return {
    current: () => posture,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

function postureOf(fold: Fold): Posture {
  if (fold === 'none') {
    return { state: 'unknown' };
  }
  const { innerWidth: width, innerHeight: height } = window;
  return {
    state: fold === 'flat' ? 'flat' : 'half-open',
    hinge:
      fold === 'half-open'
        ? { direction: 'horizontal', x: 0, y: height / 2, width, height: 0 }
        : { direction: 'vertical', x: width / 2, y: 0, width: 0, height },
  };
}
