/** A screen reader's actions exist only on a phone, so no browser test reaches them. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { chart } from '../../../test/notation';
import { launchWithSong } from './launchWithSong';

async function settle(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function perform(label: string, actionName: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await settle();
}

function expectValue(label: string, text: string): void {
  expect(
    screen.getByRole('adjustable', { name: label }),
  ).toHaveAccessibilityValue({ text });
}

/** Nothing is laid out under Jest, so the timeline gets its size by hand. */
function layOut(): void {
  for (const view of screen.root.findAll(node =>
    Boolean(node.props.onLayout),
  )) {
    fireEvent(view, 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 400 } },
    });
  }
}

test('seeking, looping and shapes all work without a gesture', async () => {
  const { app } = await launchWithSong(chart('G C D Em', { key: 'G' }));
  jest.useFakeTimers();
  render(<App services={app.services} />);
  await settle();
  fireEvent.press(screen.getByText('Song'));
  await settle();
  layOut();
  await settle();

  await perform('C major at 0:02', 'activate');
  expect(
    screen.getByLabelText('Now: C major, numeral IV, notes C E G'),
  ).toBeOnTheScreen();
  await perform('Position', 'increment');
  expectValue('Position', '0:07 of 0:08');

  fireEvent.press(screen.getByLabelText('Loop'));
  await perform('C major at 0:02', 'activate');
  await perform('D major at 0:04', 'activate');
  expectValue('Loop end', '0:06 of 0:08');
  await perform('Loop start', 'decrement');
  expectValue('Loop start', '0:00 of 0:08');

  await perform('E minor at 0:06', 'shapes');
  expect(screen.getByRole('heading', { name: 'E minor' })).toBeOnTheScreen();
});
