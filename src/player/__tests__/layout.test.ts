import type { Hinge, Posture } from '../../services/posture';
import { chooseLayout } from '../layout';

const ACROSS: Hinge = {
  direction: 'horizontal',
  x: 0,
  y: 350,
  width: 820,
  height: 0,
};
const UPRIGHT: Hinge = {
  direction: 'vertical',
  x: 350,
  y: 0,
  width: 0,
  height: 820,
};
const TABLE: Posture = { state: 'half-open', hinge: ACROSS };
const BOOK: Posture = { state: 'half-open', hinge: UPRIGHT };
const UNKNOWN: Posture = { state: 'unknown' };

test.each<[string, string, number, number, Posture]>([
  ['a phone', 'portrait', 390, 844, UNKNOWN],
  ['a turned phone', 'side-by-side', 844, 390, UNKNOWN],
  ['a short side of 599 dp', 'portrait', 599, 960, UNKNOWN],
  ['a short side of 600 dp', 'side-by-side', 600, 960, UNKNOWN],
  ['a tablet', 'side-by-side', 820, 1180, UNKNOWN],
  [
    'a flat inner screen',
    'unfolded',
    700,
    820,
    { state: 'flat', hinge: UPRIGHT },
  ],
  [
    'a turned inner screen',
    'unfolded',
    820,
    700,
    { state: 'flat', hinge: ACROSS },
  ],
  ['a screen held like a book', 'unfolded', 700, 820, BOOK],
  ['a screen on a table', 'half-open', 820, 700, TABLE],
  ['a flat flip phone', 'portrait', 360, 880, { state: 'flat', hinge: ACROSS }],
  ['a flip phone on a table', 'half-open', 360, 880, TABLE],
  ['a flip phone held like a book', 'side-by-side', 880, 360, BOOK],
])('%s gets the %s layout', (_device, kind, width, height, posture) => {
  expect(chooseLayout({ width, height }, posture).kind).toBe(kind);
});
