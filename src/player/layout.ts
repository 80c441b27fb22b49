import type { Hinge, Posture } from '../services/posture';
import type { Size } from '../ui/size';

const TABLET_SHORT_SIDE_DP = 600;

type Layout =
  | { kind: 'half-open'; hinge: Hinge }
  | { kind: 'unfolded' | 'side-by-side' | 'portrait' };

export function chooseLayout(
  { width, height }: Size,
  posture: Posture,
): Layout {
  const isLarge = Math.min(width, height) >= TABLET_SHORT_SIDE_DP;
  if (
    posture.state === 'half-open' &&
    posture.hinge.direction === 'horizontal'
  ) {
    return { kind: 'half-open', hinge: posture.hinge };
  }
  if (isLarge && posture.state !== 'unknown') {
    return { kind: 'unfolded' };
  }
  return { kind: isLarge || width > height ? 'side-by-side' : 'portrait' };
}
