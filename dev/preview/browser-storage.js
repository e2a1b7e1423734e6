/** Returns a keyValueStorage over localStorage. Each keyPrefix is a separate device. */
export const createBrowserStorage = (keyPrefix) => ({
  getItem: async (key) => localStorage.getItem(`${keyPrefix}/${key}`),
  removeItem: async (key) => localStorage.removeItem(`${keyPrefix}/${key}`),
  setItem: async (key, value) => localStorage.setItem(`${keyPrefix}/${key}`, value),
});

/** Keeps a fake's setting across a reload, as a phone keeps flight mode across an app restart. */
export function persistValue(key, setValue, subscribe) {
  const storedJson = localStorage.getItem(key);

  if (storedJson !== null) {
    setValue(JSON.parse(storedJson));
  }

  subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
}
