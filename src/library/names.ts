export const MAX_NAME_LENGTH = 100;

const UNTITLED = 'Untitled';
/** Three digits at most, so "Live (1999)" keeps its year. */
const NUMBER_SUFFIX = / \(\d{1,3}\)$/;
/** It holds a letter, so "Symphony No.5" keeps its number. */
const EXTENSION = /\.(?=\d*[a-z])[a-z\d]{1,5}$/i;
const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;
/** What a reader sees as one character: a flag, or a base with its accents, skin tone and joined emoji. */
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*/gu;

export function withoutExtension(fileName: string): string {
  return fileName.replace(EXTENSION, '');
}

/** A name of 1 to 100 characters, with the lowest free number if it is taken. */
export function uniqueName(wanted: string, takenNames: string[]): string {
  const taken = new Set(takenNames.map(comparable));
  const tidy = wanted.normalize('NFC').replace(SPACES_AND_CONTROLS, ' ').trim();
  const base = tidy.replace(NUMBER_SUFFIX, '');
  let name = cut(tidy, MAX_NAME_LENGTH);
  for (let number = 2; taken.has(comparable(name)); number++) {
    const suffix = ` (${number})`;
    name = cut(base, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}

function comparable(name: string): string {
  return name.trim().toLowerCase();
}

/** Counts code points, as SQLite does. */
function cut(text: string, maxLength: number): string {
  let kept = '';
  let length = 0;
  for (const character of text.match(CHARACTER) ?? []) {
    length += Array.from(character).length;
    if (length > maxLength) {
      break;
    }
    kept += character;
  }
  return kept.trimEnd() || UNTITLED;
}
