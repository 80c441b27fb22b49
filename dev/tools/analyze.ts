/** `npm run -s analyze -- FILE…` prints one JSON object a file. */
import { messageOf } from '../../src/common/errors';
import { analyzeFile } from '../node/analyzeFile';
import { loadNodeModel } from '../node/model';
import { analyzeReport } from './analyzeReport';
import { resolveArgument, runTool } from './runTool';

async function main(files: string[]): Promise<void> {
  if (files.length === 0) {
    throw new Error('Usage: npm run -s analyze -- FILE…');
  }
  const model = await loadNodeModel();
  for (const file of files) {
    try {
      const analysis = await analyzeFile(model, resolveArgument(file));
      console.log(JSON.stringify({ file, ...analyzeReport(analysis) }));
    } catch (error) {
      console.log(JSON.stringify({ file, error: messageOf(error) }));
      process.exitCode = 1;
    }
  }
}

runTool(main);
