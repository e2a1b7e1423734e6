import { createObservableValue } from './observable-value';

export function createFakeShareSheet() {
  const sharedFiles = createObservableValue([]);

  return {
    shareFile: async (file) => sharedFiles.setValue([...sharedFiles.getValue(), file]),

    getSharedFiles: sharedFiles.getValue,
    subscribeToSharedFiles: sharedFiles.subscribe,
  };
}
