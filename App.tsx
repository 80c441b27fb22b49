import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from './src/app/hooks';
import { Navigator } from './src/app/Navigator';
import { createAppStore } from './src/app/store';
import { LibraryGate } from './src/library/ui/LibraryGate';
import { loadPrefs } from './src/prefs/prefsSlice';
import type { Services } from './src/services';
import { ColorsContext, SCHEMES } from './src/theme/tokens';
import { TypefacesProvider } from './src/theme/Typefaces';

/** Android mounts the app again in each new activity, while an import or analysis lives on. */
const storeFor = weakMapMemoize(createAppStore);

export function App({ services }: { services: Services }): ReactElement {
  const store = storeFor(services);
  useEffect(() => {
    void store.dispatch(loadPrefs());
  }, [store]);
  const dark = useColorScheme() === 'dark';
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
            <ColorsContext value={dark ? SCHEMES.dark : SCHEMES.light}>
              <TypefacesProvider>
                <LibraryGate>
                  <Navigator />
                </LibraryGate>
              </TypefacesProvider>
            </ColorsContext>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
