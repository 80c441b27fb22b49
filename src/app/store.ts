import {
  combineReducers,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { analysisRunner } from '../library/analysisRunner';
import { librarySlice } from '../library/librarySlice';
import { playerSlice } from '../player/playerSlice';
import { prefsSlice } from '../prefs/prefsSlice';
import type { Services } from '../services';

const reducer = combineReducers({
  library: librarySlice.reducer,
  player: playerSlice.reducer,
  prefs: prefsSlice.reducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both checks would walk thousands of segments on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(analysisRunner),
  });
}
