import type { Posture, PostureSource } from '../src/services/posture';
import NativePosture, { type Fold } from './specs/NativePosture';

const UNKNOWN: Posture = { state: 'unknown' };

export function createPosture(): PostureSource {
  let posture = UNKNOWN;
  const listeners = new Set<() => void>();

  NativePosture?.onLayout(({ fold }) => {
    posture = fold ? postureOf(fold) : UNKNOWN;
    listeners.forEach(onChange => onChange());
  });
  NativePosture?.start();

  return {
    current: () => posture,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

function postureOf({ isHalfOpen, isHorizontal, ...bounds }: Fold): Posture {
  return {
    state: isHalfOpen ? 'half-open' : 'flat',
    hinge: { direction: isHorizontal ? 'horizontal' : 'vertical', ...bounds },
  };
}
