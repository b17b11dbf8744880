import type {ComponentType, ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ServicesContext} from './Hooks/useServices';
import type {World} from './Models/World';
import {createAppStore} from './Redux/createAppStore';
import {AppShell} from './Screens/Shell/AppShell';
import {TouchWatcher} from './Screens/Shell/TouchWatcher';
import {openDirectoryServices} from './Services/Directory/directoryServices';
import type {Services} from './Services/Services';

/** Builds the app around the server and the device that it is handed. */
export function createApp(world: World): ComponentType {
  const services: Services = {
    ...world,
    session: null,
    ...openDirectoryServices(world),
  };
  const store = createAppStore(services);

  return function App(): ReactElement {
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <GestureHandlerRootView>
            <TouchWatcher>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <AppShell />
              </SafeAreaProvider>
            </TouchWatcher>
          </GestureHandlerRootView>
        </ServicesContext>
      </Provider>
    );
  };
}
