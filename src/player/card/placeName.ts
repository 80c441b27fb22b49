/** Shares of the root's size. A smaller suffix keeps most names at full height. */
export const SUFFIX_SIZE = 0.66;
const NUMERAL_SIZE = 0.3;
const NUMERAL_GAP = 0.1;
const CAP_HEIGHT = 0.72;
/** A name that shrinks below this share leaves room for its numeral above it. */
const NUMERAL_ABOVE = { belowSize: 0.62, size: 0.22 };
/** Platforms round glyph widths up, and a name must never wrap. */
const SLACK_DP = 4;

export type Placed = { fontSize: number; left: number; baseline: number };

/** The widths of the three texts at a font size of 1. */
type Ems = { root: number; suffix: number; numeral: number };

/** Fits a name and its numeral in `width`. The name's baseline depends on `size` alone. */
export function placeName(
  ems: Ems,
  size: number,
  width: number,
): { name: Placed; numeral: Placed } {
  const room = width - SLACK_DP;
  const baseline = Math.round(size * CAP_HEIGHT);
  const nameEms = ems.root + ems.suffix * SUFFIX_SIZE;
  const numeralEms = ems.numeral && NUMERAL_GAP + ems.numeral * NUMERAL_SIZE;
  const fontSize = Math.min(size, room / (nameEms + numeralEms));
  const smallSize = size * NUMERAL_ABOVE.belowSize;
  if (fontSize >= smallSize) {
    return {
      name: { fontSize, left: 0, baseline },
      numeral: {
        fontSize: fontSize * NUMERAL_SIZE,
        left: fontSize * (nameEms + NUMERAL_GAP),
        baseline,
      },
    };
  }
  return {
    name: { fontSize: Math.min(smallSize, room / nameEms), left: 0, baseline },
    numeral: {
      fontSize: size * NUMERAL_ABOVE.size,
      left: 0,
      baseline: baseline * NUMERAL_ABOVE.size,
    },
  };
}
