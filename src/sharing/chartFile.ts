import { toChordPro } from '../chart/export/chordPro';
import type { LeadSheet } from '../chart/export/leadSheet';
import { toPlainText } from '../chart/export/plainText';
import type { SharedText } from '../services/system';

/** At up to four bytes each, with the extension, under a file name's 255. */
const MAX_NAME_CHARACTERS = 60;

export const FORMATS = ['Plain text', 'ChordPro'] as const;
export type Format = (typeof FORMATS)[number];

const WRITERS = {
  'Plain text': { extension: 'txt', write: toPlainText },
  ChordPro: { extension: 'cho', write: toChordPro },
};

export function chartFile(sheet: LeadSheet, format: Format): SharedText {
  const { extension, write } = WRITERS[format];
  return {
    title: sheet.title,
    fileName: `${asFileName(sheet.title)}.${extension}`,
    text: write(sheet),
  };
}

function asFileName(title: string): string {
  const name = [...title]
    .filter(character => character >= ' ')
    .slice(0, MAX_NAME_CHARACTERS)
    .join('')
    .replace(/[\s/\\:*?"<>|]+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return name || 'Chart';
}
