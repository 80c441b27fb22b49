import type { NativeSyntheticEvent, ViewProps } from 'react-native';
import { formatTime } from '../common/time';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DIRECTIONS: Record<string, 1 | -1 | undefined> = {
  increment: 1,
  ArrowRight: 1,
  decrement: -1,
  ArrowLeft: -1,
};

/** Sent where there is a keyboard, but missing from React Native's typings. */
type KeyProps = {
  onKeyDown(event: NativeSyntheticEvent<{ key: string }>): void;
};

/** Makes a view a slider over the song for screen readers and keyboards. */
export function adjustableTime(
  label: string,
  ms: number,
  durationMs: number,
  onStep: (direction: 1 | -1) => void,
): ViewProps & KeyProps {
  function step(name: string): void {
    const direction = DIRECTIONS[name];
    if (direction) {
      onStep(direction);
    }
  }
  return {
    accessible: true,
    tabIndex: 0,
    // On iOS, role="slider" does not give the adjustable trait.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': Math.floor(durationMs / 1000),
    'aria-valuenow': Math.floor(ms / 1000),
    'aria-valuetext': `${formatTime(ms)} of ${formatTime(durationMs)}`,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName),
    onKeyDown: ({ nativeEvent }) => step(nativeEvent.key),
  };
}
