const ACCENTS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not split from their mark, and the curly quotes that phone keyboards type. */
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ß: 'ss',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);

/** Text without case or accents. A name matches when its key contains the query's. */
export function searchKeyOf(text: string): string {
  return text
    .trim()
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(HAS_PLAIN_FORM, letter => PLAIN_FORMS[letter]);
}
