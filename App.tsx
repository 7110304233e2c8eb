import {useState, type ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from '@/components/ErrorBoundary';
import {ThemeProvider} from '@/components/ThemeProvider';
import {AppContext, type AppContextValue} from '@/hooks/useAppContext';
import {AppNavigator} from '@/navigation/AppNavigator';
import type {Services} from '@/services/createServices';
import {createHintStore} from '@/store/hintStore';
import {createProjectsStore} from '@/store/projectsStore';
import {createSettingsStore} from '@/store/settingsStore';

export function App({services}: {services: Services}): ReactElement {
  const [context] = useState<AppContextValue>(() => ({
    services,
    settingsStore: createSettingsStore(services.ports.keyValue),
    projectsStore: createProjectsStore(services),
    hintStore: createHintStore(services.ports.keyValue),
  }));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <GestureHandlerRootView>
        <AppContext value={context}>
          <ThemeProvider>
            <ErrorBoundary>
              <AppNavigator />
            </ErrorBoundary>
          </ThemeProvider>
        </AppContext>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
