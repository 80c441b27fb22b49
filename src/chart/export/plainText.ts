import { formatTime } from '../../common/time';
import { keyName } from '../../theory/names';
import { withPlainAccidentals } from '../../theory/spelling';
import type { LeadSheet, Line, Piece } from './leadSheet';

/** Each line starts with its time in the recording, and the bar lines align. */
export function toPlainText(sheet: LeadSheet): string {
  const { title, capo, transpose, pieces } = sheet;
  const direction = transpose > 0 ? 'up' : 'down';
  return [
    title,
    capo > 0 && `Capo: ${capo}`,
    transpose !== 0 &&
      `Transposed: ${direction} ${Math.abs(transpose)} from the recording`,
    ...pieces.flatMap(piece => pieceLines(piece, capo)),
    '',
  ]
    .filter(line => line !== false)
    .join('\n');
}

function pieceLines(piece: Piece, capo: number): (string | false)[] {
  const { name, key, soundingKey, tempoBpm, beatsPerBar, lines } = piece;
  const soundsAs = capo > 0 ? ` (sounds as ${keyName(soundingKey)})` : '';
  return [
    name !== null && `\n[${name}]`,
    key !== null && withPlainAccidentals(`Key: ${keyName(key)}${soundsAs}`),
    tempoBpm !== null && `Tempo: ${tempoBpm} BPM`,
    beatsPerBar !== null && `Time: ${beatsPerBar}/4`,
    '',
    ...aligned(lines),
  ];
}

function aligned(lines: Line[]): string[] {
  const rows = lines.map(({ startMs, cells }) => [
    formatTime(startMs),
    ...cells.map(symbols => symbols.join(' ')),
  ]);
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((text, column) => {
      widths[column] = Math.max(widths[column] ?? 0, text.length);
    });
  }
  return lines.map(({ time, times }, index) => {
    const divider = time === 'bars' ? ' | ' : '   ';
    const cells = rows[index].map((text, column) =>
      text.padEnd(widths[column]),
    );
    return [...cells, times > 1 ? `x${times}` : ''].join(divider).trimEnd();
  });
}
