/** Android makes a new activity, for a new font size or language, in a runtime that lives on. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { App } from '../../App';
import { createMemoryFiles } from '../../test/standIns/files';
import { createTestServices } from '../../test/standIns/services';
import { silence, toWav } from '../../test/synth';

async function settle(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(500));
}

test('an import outlasts a second mount of the app', async () => {
  const files = createMemoryFiles();
  const picked = files.offer('Song.wav', toWav(silence(5)));
  let finishCopy = (): void => {};
  const services = createTestServices({
    picker: { pickAudio: async () => picked },
    files: {
      ...files,
      async copyIn(source, path) {
        await files.copyIn(source, path);
        await new Promise<void>(resolve => (finishCopy = resolve));
      },
    },
  });
  // The database loads on real timers.
  await services.database.query('SELECT 1');
  jest.useFakeTimers();

  render(createElement(App, { services }));
  await settle();
  fireEvent.press(screen.getByLabelText('Import'));
  await settle();
  screen.unmount();
  render(createElement(App, { services }));
  await settle();
  finishCopy();
  await settle();

  expect(files.contents.size).toBe(1);
  expect(screen.getByText('Song')).toBeOnTheScreen();
});
