import type { Chart } from '../../chart/types';
import {
  createStorage,
  launch,
  wavOf,
  type TestApp,
} from '../../library/__tests__/testApp';
import { commitChanges } from '../../library/saving';
import { chartReplace } from '../../library/storage/charts';
import type { Services } from '../../services';

/** An app whose library holds one analysed song with this chart. */
export async function launchWithSong(
  chart: Chart,
  overrides: Partial<Services> = {},
  storage = createStorage(),
): Promise<{ app: TestApp; id: string }> {
  const app = await launch(storage, overrides);
  const id = await app.importFile(
    'Song.wav',
    wavOf(chart.segments.at(-1)!.endMs / 1000),
  );
  await app.dispatch(
    commitChanges(
      id,
      { analysisState: 'done' },
      chartReplace(id, 'detected', chart),
    ),
  );
  return { app, id };
}
