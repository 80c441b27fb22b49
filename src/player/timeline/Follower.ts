import {
  useAnimatedReaction,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useAppSelector } from '../../app/hooks';
import type { RootState } from '../../app/store';
import { MOTION_MS } from '../../theme/tokens';
import { usePlayer } from '../playerContext';
import { selectIsPlaying, selectLoop } from '../selectors';
import { isInView, readingScroll } from './follow';
import type { Grid } from './grid';
import type { Viewport } from './useViewport';

/** The rows hold still while a loop is picked or dragged, so that a finger finds them. */
function selectIsFollowing({ prefs, player }: RootState): boolean {
  return prefs.followEnabled && !player.loopPicking && !player.loopDraft;
}

/** A far target is jumped to, since the rows between would be a blur. */
function scrollTo(
  scrollY: SharedValue<number>,
  grid: Grid,
  target: number,
): void {
  'worklet';
  const isNear = Math.abs(target - scrollY.get()) <= grid.height;
  scrollY.set(isNear ? withTiming(target, { duration: MOTION_MS }) : target);
}

/** Keeps the playhead in view. As a component, its changes render nothing else. */
export function Follower({ grid, scrollY, pinch }: Viewport): null {
  const { positionMs } = usePlayer();
  const isFollowing = useAppSelector(selectIsFollowing);
  const isPlaying = useAppSelector(selectIsPlaying);
  const loop = useAppSelector(selectLoop);

  useAnimatedReaction(
    () =>
      isFollowing && isPlaying && !pinch.get()
        ? readingScroll(grid, positionMs.get(), loop)
        : null,
    (target, previous) => {
      if (target !== null && target !== previous) {
        scrollTo(scrollY, grid, target);
      }
    },
  );

  // Answers a seek or a resize but no zoom, so a paused pinch keeps the pinched moment.
  useAnimatedReaction(
    () =>
      isFollowing && !isPlaying
        ? { ms: positionMs.get(), height: grid.height }
        : null,
    (now, previous) => {
      const hasChanged =
        now?.ms !== previous?.ms || now?.height !== previous?.height;
      if (now && hasChanged && !isInView(grid, now.ms, scrollY.get())) {
        scrollTo(scrollY, grid, readingScroll(grid, now.ms, loop));
      }
    },
  );
  return null;
}
