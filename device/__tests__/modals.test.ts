import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import './native/iosModal';
import { App } from '../../App';
import { createTestServices } from '../../test/standIns/services';

async function settle(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(500));
}

test('a take stopped from the leave dialog still asks for its name', async () => {
  const services = createTestServices();
  // The database loads on real timers.
  await services.database.query('SELECT 1');
  jest.useFakeTimers();
  render(createElement(App, { services }));
  await settle();

  for (const label of ['Record', 'Start', 'Back']) {
    fireEvent.press(screen.getByLabelText(label));
    await settle();
  }
  expect(screen.getByText('Stop recording?')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByLabelText('Stop').at(-1)!);
  await settle();

  expect(screen.getByText('Name this recording')).toBeOnTheScreen();
});
