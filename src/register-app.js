import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app';

/** Registers the root component that the native projects start. */
export function registerApp(services) {
  const Root = () => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );

  registerRootComponent(Root);
}
