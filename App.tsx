import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { AppRoot } from './src/navigation/AppRoot';
import type { Services } from './src/services/Services';
import { ServicesContext } from './src/services/ServicesContext';
import { createAppStore } from './src/store/createAppStore';

export interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [store] = useState(() => createAppStore(services));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <AppRoot />
          </StoreProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
