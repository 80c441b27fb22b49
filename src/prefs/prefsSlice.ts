import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../app/store';
import { attempt } from '../library/failures';
import { DEFAULT_PREFS, parsePrefs, type UiPrefs } from './uiPrefs';

const STORAGE_KEY = 'uiPrefs';

export const prefsSlice = createSlice({
  name: 'prefs',
  initialState: DEFAULT_PREFS,
  reducers: {
    changed(prefs, { payload }: PayloadAction<Partial<UiPrefs>>) {
      Object.assign(prefs, payload);
    },
  },
});

export function loadPrefs(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { preferences }) => {
    const stored = await preferences.getItem(STORAGE_KEY).catch(() => null);
    dispatch(prefsSlice.actions.changed(parsePrefs(stored)));
  };
}

export function changePrefs(change: Partial<UiPrefs>): AppThunk {
  return (dispatch, getState, { preferences }) => {
    const before = getState().prefs;
    dispatch(prefsSlice.actions.changed(change));
    const { prefs } = getState();
    if (prefs !== before) {
      void dispatch(
        attempt("Couldn't save your settings", () =>
          preferences.setItem(STORAGE_KEY, JSON.stringify(prefs)),
        ),
      );
    }
  };
}
