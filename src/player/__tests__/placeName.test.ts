import { placeName, SUFFIX_SIZE } from '../card/placeName';

const SIZE = 96;
const WIDTH = 170;

test('a short name is set at full size, with its numeral on the same line', () => {
  const { name, numeral } = placeName(
    { root: 0.8, suffix: 0, numeral: 0.4 },
    SIZE,
    WIDTH,
  );
  expect(name.fontSize).toBe(SIZE);
  expect(numeral.baseline).toBe(name.baseline);
});

test('any name keeps its baseline, stays in its box and clears its numeral', () => {
  const baselines = new Set<number>();
  for (let suffix = 0; suffix <= 5; suffix += 0.25) {
    for (let numeralEms = 0.5; numeralEms <= 4; numeralEms += 0.5) {
      const { name, numeral } = placeName(
        { root: 0.8, suffix, numeral: numeralEms },
        SIZE,
        WIDTH,
      );
      const nameRight = name.fontSize * (0.8 + suffix * SUFFIX_SIZE);
      const nameTop = name.baseline - 0.75 * name.fontSize;
      const numeralBottom = numeral.baseline + 0.25 * numeral.fontSize;
      baselines.add(name.baseline);
      expect(nameRight).toBeLessThan(WIDTH);
      expect(numeral.left + numeral.fontSize * numeralEms).toBeLessThan(WIDTH);
      expect(numeral.left > nameRight || numeralBottom < nameTop).toBe(true);
    }
  }
  expect(baselines.size).toBe(1);
});
