import { useEffect, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { startApp } from '../utils/stores/startApp';
import { useIsDark } from '../utils/theme';
import { Navigation } from './navigation/Navigation';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { Toast } from './ui/Toast';

export function App(): ReactElement {
  useEffect(() => startApp(), []);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
          <ErrorBoundary>
            <Navigation />
            <Toast />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
