import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '../screens/AboutScreen';
import { AnalysisScreen } from '../screens/AnalysisScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { RecordScreen } from '../screens/RecordScreen';
import { useColors } from '../theme/tokens';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactElement {
  const { paper } = useColors();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: paper },
    }),
    [paper],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Record" component={RecordScreen} />
        <Stack.Screen name="Analysis" component={AnalysisScreen} />
        {/* A back swipe would fight the slider and the loop handles. */}
        <Stack.Screen
          name="Player"
          component={PlayerScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
