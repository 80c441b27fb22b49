import { join, silence, strum } from '../synth';
import { openSong, restartOnceSaved } from './support/sheets';
import { expect, test } from './support/test';
import { boxOf } from './support/touch';

test('a loop is picked by its chords, wraps the next chord, is dragged wider and is saved', async ({
  page,
  touch,
}) => {
  const player = await openSong(
    page,
    touch,
    join(silence(0.5), strum('G C D Em Am G')),
  );
  const start = page.getByRole('slider', { name: 'Loop start' });
  const end = page.getByRole('slider', { name: 'Loop end' });

  await player.setLoop('C', 'D');
  await expect(player.loop).toBeChecked();
  await expect(player.chord).toHaveText('C');
  await player.tapChord('D');
  await expect(player.nextChord).toHaveText('C');

  // Into the next row, to where Am ends.
  const from = await boxOf(end);
  const am = await boxOf(player.block('Am'));
  await touch.drag(end, { x: am.x + am.width - from.x, y: am.y - from.y });
  await expect(end).toHaveAttribute('aria-valuenow', '10');
  await expect(player.nextChord).toHaveText('Em');
  await expect(player.follow).toBeChecked();
  await start.press('ArrowRight');

  await restartOnceSaved(page);
  await expect(start).toHaveAttribute('aria-valuenow', '4');
  await expect(end).toHaveAttribute('aria-valuenow', '10');
  await player.tapChord('Am');
  await expect(player.nextChord).toHaveText('D');
  await player.play();
  await expect(player.chord).toHaveText('D');

  await player.loop.tap();
  await expect(player.loop).not.toBeChecked();
  await expect(end).toHaveCount(0);
});
