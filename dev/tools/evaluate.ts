/** Scores the app's own pipeline on labelled folders. */
import path from 'node:path';
import { parseArgs } from 'node:util';
import { messageOf } from '../../src/common/errors';
import { analyzeFile } from '../node/analyzeFile';
import { loadNodeModel } from '../node/model';
import { resolveArgument, runTool } from './runTool';
import { FLOORS } from './scoring/floors';
import { readLabelledFolder } from './scoring/labelledFolder';
import {
  MEASURES,
  score,
  scoreByConfidence,
  type Scored,
} from './scoring/measures';

const USAGE = `Usage: npm run -s evaluate -- [--clips] [--check] FOLDER…
  --clips  also print a row for each clip
  --check  exit 1 if a score is under its floor in dev/tools/scoring/floors.ts`;

function printRow(cells: readonly string[], name: string): void {
  console.log(`${cells.map(cell => cell.padStart(10)).join('')}  ${name}`);
}

function printScores(clips: Scored[], name: string): void {
  printRow(
    MEASURES.map(measure => score(measure, clips)?.toFixed(1) ?? '—'),
    name,
  );
}

function shortfalls(clips: Scored[], name: string): string[] {
  if (!FLOORS[name]) {
    return [`${name} has no floors to check.`];
  }
  return MEASURES.filter(
    measure => (score(measure, clips) ?? 0) < (FLOORS[name][measure] ?? 0),
  ).map(
    measure =>
      `${name}: ${measure} is under its floor of ${FLOORS[name][measure]}.`,
  );
}

async function main(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { clips: { type: 'boolean' }, check: { type: 'boolean' } },
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  const folders = positionals.map(resolveArgument).map(folder => ({
    name: path.basename(folder),
    clips: readLabelledFolder(folder),
  }));
  const model = await loadNodeModel();
  const everything: Scored[] = [];
  const failures: string[] = [];

  printRow(MEASURES, 'in percent');
  for (const { name, clips } of folders) {
    const scored: Scored[] = [];
    for (const { id, audioPath, labels } of clips) {
      const { chart } = await analyzeFile(model, audioPath).catch(
        (error: unknown) => {
          throw new Error(`${audioPath}: ${messageOf(error)}`);
        },
      );
      scored.push({ chart, labels });
      if (values.clips) {
        printScores(scored.slice(-1), `  ${id}`);
      }
    }
    printScores(scored, `${name} (${scored.length} clips)`);
    everything.push(...scored);
    failures.push(...(values.check ? shortfalls(scored, name) : []));
  }

  const fifths = scoreByConfidence(everything);
  console.log('\nEach fifth of the time, from least to most confident:');
  printRow(
    fifths.map(fifth => fifth.confidence.toFixed(1)),
    'confidence',
  );
  printRow(
    fifths.map(fifth => fifth.right.toFixed(1)),
    'majmin',
  );
  if (failures.length > 0) {
    throw new Error(failures.join('\n'));
  }
}

runTool(main);
