import fc from 'fast-check';
import { lastIndexAtMost } from '../numbers';
import { formatTime } from '../time';

test.each([
  [-5, '0:00'],
  [59_999, '0:59'],
  [187_000, '3:07'],
  [3_600_000, '1:00:00'],
  [5_468_000, '1:31:08'],
])('%d ms reads %s', (ms, text) => {
  expect(formatTime(ms)).toBe(text);
});

test('the binary search agrees with a linear one', () => {
  const small = fc.integer({ min: 0, max: 20 });
  fc.assert(
    fc.property(fc.array(small), small, (values, target) => {
      values.sort((a, b) => a - b);
      expect(lastIndexAtMost(values.length, i => values[i], target)).toBe(
        values.findLastIndex(value => value <= target),
      );
    }),
    { seed: 1 },
  );
});
