import { useFonts } from 'expo-font';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/Toast';
import { RuntimeContext } from './src/context/RuntimeContext';
import { AppearanceProvider } from './src/context/AppearanceContext';
import type { Runtime } from './src/data/runtime';
import { RootNavigator } from './src/navigation/RootNavigator';
import { FONT_ASSETS } from './src/theme/typography';

export function App({ runtime }: { runtime: Runtime }) {
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <AppearanceProvider>
              <ErrorBoundary fillsScreen>
                {(hasFonts || fontError) && <RootNavigator />}
              </ErrorBoundary>
              <ToastHost />
            </AppearanceProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
