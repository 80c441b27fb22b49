import * as v from 'valibot';
import { loadFixture } from '../../../test/fixtures/load';
import { createMemoryFiles } from '../../../test/standIns/files';
import { audioIndexSchema } from '../audioIndex';
import { indexAudio } from '../indexAudio';

test.each([
  [[0, 1, 2, 3, 4], true],
  [[0, 1, 2, 3, -4], false],
  [[0, 1, 2, 3, 0.5], false],
  [[0, 1, 2, 3, '4'], false],
  [[0, 1, 2, 3], false],
])('a stored MP4 cursor of %j is taken: %s', async (cursor, isTaken) => {
  const files = createMemoryFiles({ 'audio/song': loadFixture('aac.m4a') });
  const index = await indexAudio(files, 'audio/song');
  const layout = { ...index.layout, seekTable: [cursor] };
  expect(v.is(audioIndexSchema, { ...index, layout })).toBe(isTaken);
});
