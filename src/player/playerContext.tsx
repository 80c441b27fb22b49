/**
 * The position moves on the UI thread. React reads it through selectors, so a
 * component renders when its text changes and never for a frame.
 */
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppSelector } from '../app/hooks';
import { positionAt, type PlaybackClock } from '../audio/playback/clock';
import { partIndexAt, segmentAt } from '../chart/lookups';
import type { Segment } from '../chart/types';
import type { Unsubscribe } from '../services/subscription';
import type { Deck } from './deck';
import { selectChart, selectIsPlaying, selectShownChart } from './selectors';

type PositionFeed = {
  current(): number;
  publish(positionMs: number): void;
  subscribe(listener: () => void): Unsubscribe;
};

type PlayerContextValue = {
  deck: Deck;
  positionMs: DerivedValue<number>;
  /** Shown in place of playback's position while the slider is held. */
  scrubMs: SharedValue<number | null>;
  feed: PositionFeed;
};

const PlayerContext = createContext<PlayerContextValue | null>(null);

type Props = PropsWithChildren<{
  deck: Deck;
  clock: SharedValue<PlaybackClock>;
}>;

export function PlayerProvider({ deck, clock, children }: Props): ReactElement {
  const isPlaying = useAppSelector(selectIsPlaying);
  const nowMs = useSharedValue(0);
  const tick = useCallback(() => {
    'worklet';
    nowMs.set(Date.now());
  }, [nowMs]);
  const { setActive } = useFrameCallback(tick, false);
  useEffect(() => setActive(isPlaying), [isPlaying, setActive]);

  const scrubMs = useSharedValue<number | null>(null);
  const positionMs = useDerivedValue(
    () => scrubMs.get() ?? positionAt(clock.get(), nowMs.get()),
  );

  const [feed] = useState(() => createFeed(deck.positionMs()));
  const { publish } = feed;
  useAnimatedReaction(
    () => positionMs.get(),
    ms => scheduleOnRN(publish, ms),
  );

  const value = useMemo(
    () => ({ deck, positionMs, scrubMs, feed }),
    [deck, positionMs, scrubMs, feed],
  );
  return <PlayerContext value={value}>{children}</PlayerContext>;
}

export function usePlayer(): PlayerContextValue {
  return useContext(PlayerContext)!;
}

/** `select` must give the same value, not a copy, until something changes. */
export function useAtPosition<Value>(
  select: (positionMs: number) => Value,
): Value {
  const { feed } = usePlayer();
  return useSyncExternalStore(feed.subscribe, () => select(feed.current()));
}

export function useCurrentSegment(): Segment {
  const { segments } = useAppSelector(selectShownChart);
  return useAtPosition(ms => segmentAt(segments, ms));
}

export function useCurrentPartIndex(): number {
  const chart = useAppSelector(selectChart);
  return useAtPosition(ms => partIndexAt(chart, ms));
}

function createFeed(initialMs: number): PositionFeed {
  let currentMs = initialMs;
  const listeners = new Set<() => void>();
  return {
    current: () => currentMs,
    publish(positionMs) {
      currentMs = positionMs;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
