import type { Unsubscribe } from './subscription';

/** Bounds are in dp from the window's top left, and may be zero thick. */
export type Hinge = {
  direction: 'horizontal' | 'vertical';
  x: number;
  y: number;
  width: number;
  height: number;
};

export type Posture =
  { state: 'unknown' } | { state: 'flat' | 'half-open'; hinge: Hinge };

export interface PostureSource {
  /** Returns the same object until the posture changes. */
  current(): Posture;
  subscribe(onChange: () => void): Unsubscribe;
}
