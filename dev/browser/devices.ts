/** The size and posture switch. The app runs in a frame, so it sees a real resize. */
import type { Fold, FoldMessage } from './folds';

const DEVICES: [name: string, width: number, height: number, fold: Fold][] = [
  ['Phone', 390, 844, 'none'],
  ['Small phone', 320, 568, 'none'],
  ['Phone, landscape', 844, 390, 'none'],
  ['Tablet', 820, 1180, 'none'],
  ['Foldable, unfolded', 700, 820, 'flat'],
  ['Foldable, held like a book', 700, 820, 'book'],
  ['Foldable, half-open', 820, 700, 'half-open'],
];

const menu = document.querySelector('select')!;
const frame = document.querySelector('iframe')!;

function showChosenDevice(): void {
  const [, width, height, fold] = DEVICES[menu.selectedIndex];
  frame.width = String(width);
  frame.height = String(height);
  frame.contentWindow?.postMessage({ fold } satisfies FoldMessage);
}

menu.append(
  ...DEVICES.map(
    ([name, width, height]) => new Option(`${name}, ${width}×${height}`),
  ),
);
menu.addEventListener('change', showChosenDevice);
showChosenDevice();
