import { useAnimatedReaction, withTiming } from 'react-native-reanimated';
import { useAppSelector } from '../../app/hooks';
import type { RootState } from '../../app/store';
import { MOTION_MS } from '../../theme/tokens';
import { usePlayer } from '../playerContext';
import { selectIsPlaying, selectLoop } from '../selectors';
import { readingScroll, revealingScroll } from './follow';
import type { Frame } from './grid';
import type { Viewport } from './useViewport';

/** The rows hold still while a loop is picked or dragged, so that a finger finds them. */
function selectIsFollowing({ prefs, player }: RootState): boolean {
  return prefs.followEnabled && !player.loopPicking && !player.loopDraft;
}

export function useFollow(
  { grid, scrollY, isZooming }: Viewport,
  frame: Frame,
): void {
  const { positionMs } = usePlayer();
  const isFollowing = useAppSelector(selectIsFollowing);
  const isPlaying = useAppSelector(selectIsPlaying);
  const loop = useAppSelector(selectLoop);

  useAnimatedReaction(
    () =>
      isFollowing && isPlaying && !isZooming.get()
        ? readingScroll(grid.get(), frame, positionMs.get(), loop)
        : null,
    (target, previous) => {
      if (target !== null && target !== previous) {
        scrollY.set(withTiming(target, { duration: MOTION_MS }));
      }
    },
  );

  // A zoom alone moves nothing here, so a paused pinch keeps the pinched moment.
  useAnimatedReaction(
    () => positionMs.get(),
    ms => {
      if (isFollowing && !isPlaying) {
        const target = revealingScroll(grid.get(), frame, ms, scrollY.get());
        scrollY.set(withTiming(target, { duration: MOTION_MS }));
      }
    },
  );
}
