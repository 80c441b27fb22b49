export type TextRun = { text: string; isAccidental: boolean };

/** Splits off ♭ and ♯, which are drawn in a face of their own. */
export function textRuns(text: string): TextRun[] {
  return text
    .split(/([♭♯]+)/)
    .map((run, index) => ({ text: run, isAccidental: index % 2 === 1 }))
    .filter(run => run.text !== '');
}
