export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** The last index whose value is at most `target`, or −1. Values must ascend. */
export function lastIndexAtMost(
  count: number,
  valueAt: (index: number) => number,
  target: number,
): number {
  'worklet';
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (valueAt(middle) <= target) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}
