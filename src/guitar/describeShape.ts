import { MUTED, type Shape } from './shapes';

export function shapeCaption({ isOpen, isBarre, baseFret }: Shape): string {
  if (isOpen) {
    return 'Open';
  }
  return isBarre ? `Barre · fret ${baseFret}` : `Fret ${baseFret}`;
}

export function spokenShape(shape: Shape): string {
  const strings = shape.frets.map((fret, string) => {
    if (fret > 0) {
      return `fret ${fret} finger ${shape.fingers[string]}`;
    }
    return fret === MUTED ? 'muted' : 'open';
  });
  const position = shapeCaption(shape).replace(' ·', ' at');
  return `${position}. From the low E string: ${strings.join(', ')}`;
}
