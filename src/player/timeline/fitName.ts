import type { ChordDisplay } from '../../theory/display';
import type { Lettering, Type } from '../lettering';

/** A few fixed sizes keep the glyph cache warm while a pinch resizes every block. */
const NAME_TYPES: Type[] = [22, 18, 15, 12].map(size => ({
  face: 'serif',
  size,
}));

export type FittedName = { text: string; type: Type; width: number };

/**
 * Shrinks the name, then shortens it. Null when nothing true fits: a bare "A"
 * for Am would be a wrong chord.
 */
export function fitName(
  { name, shortNames }: Pick<ChordDisplay, 'name' | 'shortNames'>,
  room: number,
  widthOf: Lettering['widthOf'],
): FittedName | null {
  for (const text of [name, ...shortNames]) {
    const ems = widthOf(text, { face: 'serif', size: 1 });
    const type = NAME_TYPES.find(({ size }) => ems * size <= room);
    if (type) {
      return { text, type, width: ems * type.size };
    }
  }
  return null;
}
