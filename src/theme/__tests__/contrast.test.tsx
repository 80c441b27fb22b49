import { SCHEMES } from '../tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(SCHEMES))('%s scheme', (_, colors) => {
  test.each([
    ['pencil', 'paper'],
    ['pencil', 'wash'],
    ['accent', 'paper'],
  ])('%s on %s has a WCAG contrast of 4.5', (text, ground) => {
    const [darker, lighter] = [colors[text], colors[ground]]
      .map(luminance)
      .sort((a, b) => a - b);
    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
  });
});
