import { spellTonic, withPlainAccidentals } from '../../theory/spelling';
import type { Key } from '../../theory/types';
import { HOLD, REST, type LeadSheet, type Line, type Piece } from './leadSheet';

/** Bars are ordinary chord lines, which more programs show and transpose than a grid. */
export function toChordPro({ title, capo, pieces }: LeadSheet): string {
  return [
    ...directive('title', title),
    ...directive('capo', capo),
    ...pieces.flatMap(pieceLines),
    '',
  ].join('\n');
}

function pieceLines({
  name,
  key,
  tempoBpm,
  beatsPerBar,
  lines,
}: Piece): string[] {
  return [
    ...(name === null ? [] : ['', ...directive('comment', name)]),
    ...directive('key', key && keySymbol(key)),
    ...directive('tempo', tempoBpm),
    ...directive('time', beatsPerBar && `${beatsPerBar}/4`),
    '',
    ...lines.map(chordLine),
  ];
}

function chordLine({ time, cells, times }: Line): string {
  const texts = cells.map(symbols =>
    symbols
      .map(symbol =>
        symbol === HOLD || symbol === REST ? symbol : `[${symbol}]`,
      )
      .join(' '),
  );
  const line = time === 'bars' ? `| ${texts.join(' | ')} |` : texts.join(' ');
  return times > 1 ? `${line} x${times}` : line;
}

function keySymbol(key: Key): string {
  return (
    withPlainAccidentals(spellTonic(key)) + (key.mode === 'minor' ? 'm' : '')
  );
}

function directive(name: string, value: string | number | null): string[] {
  return value ? [`{${name}: ${asText(String(value))}}`] : [];
}

/** A brace would end the directive. `a="b"` would be an attribute, and has no escape. */
function asText(value: string): string {
  const escaped = value.replace(/[\\{}]/g, '\\$&');
  return /[=]\s*"/.test(value) ? escaped.replace(/"/g, '”') : escaped;
}
