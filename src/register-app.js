import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app';
import { removeCancelledReminder } from '@/notifications/cancelled-reminders';

/** Registers the root component that the native projects start, and the handler of a push to the closed app. */
export function registerApp(services) {
  const Root = () => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );

  services.pushMessaging.setBackgroundHandler((push) => removeCancelledReminder(services, push));
  registerRootComponent(Root);
}
