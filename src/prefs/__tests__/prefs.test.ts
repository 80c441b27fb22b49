import { createTestServices } from '../../../test/standIns/services';
import { createAppStore } from '../../app/store';
import { StorageFullError } from '../../services/errors';
import { changePrefs, loadPrefs } from '../prefsSlice';
import { parsePrefs } from '../uiPrefs';

const DEFAULTS = {
  followEnabled: true,
  zoomSecondsPerView: 8,
  leftHanded: false,
  simpleChords: false,
};

test.each([null, '', '{"followEn', 'null', '[]', '7'])(
  'stored %p gives the defaults',
  stored => {
    expect(parsePrefs(stored)).toEqual(DEFAULTS);
  },
);

test.each([1.9, 61, '8', null])(
  'a zoom of %p falls back alone',
  zoomSecondsPerView => {
    const stored = JSON.stringify({
      zoomSecondsPerView,
      leftHanded: true,
      unknown: 1,
    });
    expect(parsePrefs(stored)).toEqual({ ...DEFAULTS, leftHanded: true });
  },
);

test('changes survive a restart', async () => {
  const services = createTestServices();
  createAppStore(services).dispatch(
    changePrefs({ followEnabled: false, zoomSecondsPerView: 60 }),
  );

  const restarted = createAppStore(services);
  await restarted.dispatch(loadPrefs());
  expect(restarted.getState().prefs).toEqual({
    ...DEFAULTS,
    followEnabled: false,
    zoomSecondsPerView: 60,
  });
});

test('broken storage gives the defaults, and a failed save is shown', async () => {
  const fail = (): Promise<never> => Promise.reject(new StorageFullError());
  const { dispatch, getState } = createAppStore(
    createTestServices({ preferences: { getItem: fail, setItem: fail } }),
  );
  await dispatch(loadPrefs());
  expect(getState().prefs).toEqual(DEFAULTS);

  dispatch(changePrefs({ leftHanded: true }));
  await new Promise(setImmediate);
  expect(getState().prefs.leftHanded).toBe(true);
  expect(getState().library.failure?.reason).toBe('Not enough storage');
});
