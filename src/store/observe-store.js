/** Calls onChange(value, previousValue) now, and whenever selectValue returns another value. Returns unsubscribe. */
export function observeStore(store, selectValue, onChange) {
  let value = selectValue(store.getState());

  const unsubscribe = store.subscribe(() => {
    const previousValue = value;

    value = selectValue(store.getState());

    if (value !== previousValue) {
      onChange(value, previousValue);
    }
  });

  onChange(value, undefined);

  return unsubscribe;
}
