import { createObservableValue } from './observable-value';

/** Every permission starts undetermined, and the user grants it when asked. */
export function createFakePermissions() {
  const statusesByName = createObservableValue({});
  const answersByName = new Map();
  const settingsOpenCount = createObservableValue(0);

  const getStatus = (name) => statusesByName.getValue()[name] ?? 'undetermined';
  const setStatus = (name, status) => statusesByName.setValue({ ...statusesByName.getValue(), [name]: status });

  return {
    checkPermission: async (name) => getStatus(name),

    async requestPermission(name) {
      if (getStatus(name) === 'undetermined') {
        setStatus(name, answersByName.get(name) ?? 'granted');
      }

      return getStatus(name);
    },

    openSettings: async () => settingsOpenCount.setValue(settingsOpenCount.getValue() + 1),

    getSettingsOpenCount: settingsOpenCount.getValue,
    getStatus,
    /** Sets what the user chooses at the system prompt. */
    setPromptAnswer: (name, status) => answersByName.set(name, status),
    setStatus,
    subscribeToSettingsOpenCount: settingsOpenCount.subscribe,
    subscribeToStatuses: statusesByName.subscribe,
  };
}
