import type { ChordDisplay } from '../../theory/display';
import type { Lettering, Type } from '../lettering';
import { splitName } from '../splitName';

/** A few fixed sizes keep the glyph cache warm while a pinch resizes every block. */
const SIZES = [22, 18, 15, 12];
const STACKED_SIZES = [12, 9];
/** The air around a name, in ems. */
const MARGIN = 0.36;

type FittedName = { lines: string[]; type: Type; width: number };

type Names = Pick<ChordDisplay, 'name' | 'shortNames'>;

const settings = new WeakMap<Names, FittedName[]>();

/**
 * Shrinks the name, then shortens it, then sets its quality under its root.
 * Null when nothing true fits: a bare "A" for Am would be a wrong chord.
 */
export function fitName(
  names: Names,
  room: number,
  widthOf: Lettering['widthOf'],
): FittedName | null {
  const known = settings.get(names) ?? settingsOf(names, widthOf);
  settings.set(names, known);
  return (
    known.find(({ width, type }) => width + MARGIN * type.size <= room) ?? null
  );
}

/** Best first. */
function settingsOf(
  { name, shortNames }: Names,
  widthOf: Lettering['widthOf'],
): FittedName[] {
  function set(lines: string[], size: number): FittedName {
    const type: Type = { face: 'serif', size };
    return {
      lines,
      type,
      width: Math.max(...lines.map(line => widthOf(line, type))),
    };
  }
  const stacked = splitName(shortNames.at(-1) ?? name).filter(Boolean);
  return [
    ...[name, ...shortNames].flatMap(text =>
      SIZES.map(size => set([text], size)),
    ),
    ...STACKED_SIZES.map(size => set(stacked, size)),
  ];
}
