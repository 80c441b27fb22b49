import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useServices } from '../app/hooks';
import { formatTime } from '../common/time';
import { attempt } from '../library/failures';
import { createTake } from './createTake';
import type { Take, TakeState } from './takeState';

/** Enough to fill the meter on the widest screen. */
const LEVELS_KEPT = 80;

/** `levels` has the newest first. */
export type Meter = { levels: number[]; elapsedMs: number };

type TakeControls = {
  take: Take;
  state: TakeState;
  meter: Meter;
  openSettings(): void;
};

/** One take, which lives as long as the calling screen. */
export function useTake(): TakeControls {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<TakeState>({ phase: 'asking' });
  const [meter, setMeter] = useState<Meter>({ levels: [], elapsedMs: 0 });
  const [take] = useState(() =>
    createTake(services, dispatch, {
      onState: setState,
      onMeter: (level, elapsedMs) =>
        setMeter(before => advanced(before, level, elapsedMs)),
    }),
  );
  // Android's own prompt also leaves the foreground: asking on every return would never end.
  const isInSettings = useRef(false);

  useEffect(() => {
    void take.ask();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active' && isInSettings.current) {
        isInSettings.current = false;
        void take.ask();
      }
      void take.setForeground(status !== 'background');
    });
    return () => {
      subscription.remove();
      void take.close();
    };
  }, [take]);

  function openSettings(): void {
    isInSettings.current = true;
    void dispatch(
      attempt("Settings couldn't be opened", () =>
        services.microphone.openSettings(),
      ),
    );
  }

  return { take, state, meter, openSettings };
}

/** Behind a locked screen, a render each second is enough to keep the time right. */
function advanced(meter: Meter, level: number, elapsedMs: number): Meter {
  const canWait =
    AppState.currentState === 'background' &&
    formatTime(elapsedMs) === formatTime(meter.elapsedMs);
  return canWait
    ? meter
    : { levels: [level, ...meter.levels].slice(0, LEVELS_KEPT), elapsedMs };
}
