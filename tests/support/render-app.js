import { configure, fireEvent, render, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '@/app';

// Testing Library sends events to the latest root only, so all of a test's apps share one root.
let root = null;
let apps = [];
let nextAppIndex = 0;

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Listeners and timers update the app between a test's steps, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  root = null;
  apps = [];
});

function showApps(nextApps) {
  const tree = (
    <View>
      {nextApps.map(({ services, testId }) => (
        <View key={testId} testID={testId}>
          <App services={services} />
        </View>
      ))}
    </View>
  );

  apps = nextApps;

  if (root) {
    root.rerender(tree);
  } else {
    root = render(tree);
  }
}

/** Renders the whole app. Returns Testing Library's queries within it, `services` and the actions below. */
export function renderApp(services) {
  const testId = `app-${nextAppIndex++}`;

  showApps([...apps, { services, testId }]);

  const queries = within(root.getByTestId(testId));

  return {
    ...queries,
    services,
    closeApp: () => showApps(apps.filter((app) => app.testId !== testId)),
    enterText: async (label, text) => fireEvent.changeText(await queries.findByLabelText(label), text),

    waitUntilStored: (sliceName, text) =>
      waitFor(() => expect(services.keyValueStorage.getValuesByKey()[`bendwell:${sliceName}`]).toContain(text)),

    /** Waits for an enabled control whose accessible name, or one of whose texts, is `name`. */
    async pressControl(name, role = 'button') {
      fireEvent.press(await queries.findByRole(role, { disabled: false, name }));
    },
  };
}
