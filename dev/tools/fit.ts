/** `npm run -s fit -- FOLDER…` prints better values for the charting settings, if it finds any. */
import { SETTINGS } from '../../src/analysis/charting/settings';
import { listen } from '../../src/analysis/listening/listen';
import { openAudioFile } from '../node/analyzeFile';
import { loadNodeModel } from '../node/model';
import { resolveArgument, runTool } from './runTool';
import { readLabelledFolder } from './scoring/labelledFolder';
import { searchSettings, type HeardClip } from './scoring/search';

runTool(async folders => {
  if (folders.length === 0) {
    throw new Error('Usage: npm run -s fit -- FOLDER…');
  }
  const model = await loadNodeModel();
  const heard: HeardClip[][] = [];
  for (const folder of folders) {
    const clips: HeardClip[] = [];
    for (const { audioPath, labels } of readLabelledFolder(
      resolveArgument(folder),
    )) {
      clips.push({
        hearing: await listen(model, await openAudioFile(audioPath)),
        labels,
      });
    }
    heard.push(clips);
  }
  console.log(searchSettings(heard, SETTINGS, console.log));
});
