/** The middle value, or the upper of the middle two. Null for no values. */
export function median(values: number[]): number | null {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? null;
}
